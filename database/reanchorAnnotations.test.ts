import { SUBJECT } from '@/content/subject';
import { updateSettings } from '@/database/commands/updateSettings';
import { reanchorAnnotations } from '@/database/reanchorAnnotations';
import { createAnnotatedDatabase } from '@/test/annotations';
import { buildHighlight } from '@/test/factories/annotations';

const DISPLACED_HIGHLIGHT = { ...buildHighlight({ paragraph: 3 }), paragraph: 2 };

test('a changed content version moves the stored rows', async () => {
  const db = await createAnnotatedDatabase({ highlights: [DISPLACED_HIGHLIGHT] });

  await db.database.runTransaction(reanchorAnnotations);

  expect(await db.selectRows('highlights')).toMatchObject([{ paragraph: 3 }]);
});

test('the bundled content version is stored', async () => {
  const db = await createAnnotatedDatabase({});

  await db.database.runTransaction(reanchorAnnotations);

  expect(await db.selectRows('settings')).toMatchObject([
    { contentVersion: SUBJECT.contentVersion },
  ]);
});

test('an unchanged content version moves nothing', async () => {
  const db = await createAnnotatedDatabase({ highlights: [DISPLACED_HIGHLIGHT] });
  await db.runCommand(updateSettings, { contentVersion: SUBJECT.contentVersion });

  await db.database.runTransaction(reanchorAnnotations);

  expect(await db.selectRows('highlights')).toEqual([DISPLACED_HIGHLIGHT]);
});

test('a row of a missing article is kept', async () => {
  const highlight = buildHighlight({ articleId: 'missing' });
  const db = await createAnnotatedDatabase({ highlights: [highlight] });

  await db.database.runTransaction(reanchorAnnotations);

  expect(await db.selectRows('highlights')).toEqual([highlight]);
});
