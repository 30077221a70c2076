import { savePassage } from '@/database/commands/savePassage';
import { createTestDatabase } from '@/test/database';
import { buildSavedQuote } from '@/test/factories/quotes';

const PASSAGE = { articleId: 'midday-meals', textTa: 'மதிய உணவு' };

let db;
beforeEach(async () => {
  db = await createTestDatabase();
});

test('stores the trimmed passage with its article', async () => {
  const { quoteId } = await db.runCommand(savePassage, { ...PASSAGE, textTa: ' மதிய உணவு ' });

  expect(await db.selectRows('quotes')).toEqual([
    { id: quoteId, ...PASSAGE, createdAt: '2027-07-15T04:30:00.000Z' },
  ]);
});

test('reuses the quote that already holds the passage', async () => {
  await db.insertRows('quotes', [buildSavedQuote({ id: 'stored', ...PASSAGE })]);

  expect(await db.runCommand(savePassage, PASSAGE)).toEqual({ ok: true, quoteId: 'stored' });
  expect(await db.selectRows('quotes')).toHaveLength(1);
});

test('stores the same words from another article as a second quote', async () => {
  await db.runCommand(savePassage, PASSAGE);
  await db.runCommand(savePassage, { ...PASSAGE, articleId: 'free-education' });

  expect(await db.selectRows('quotes')).toHaveLength(2);
});

test('accepts 200 letters, although they are 400 code points', async () => {
  const result = await db.runCommand(savePassage, { ...PASSAGE, textTa: 'கி'.repeat(200) });

  expect(result.ok).toBe(true);
});

test('refuses 201 letters and stores nothing', async () => {
  const result = await db.runCommand(savePassage, { ...PASSAGE, textTa: 'கி'.repeat(201) });

  expect(result).toEqual({ ok: false, errorCode: 'invalid-length' });
  expect(await db.selectRows('quotes')).toEqual([]);
});
