import { deleteSavedQuote } from '@/database/commands/deleteSavedQuote';
import { createTestDatabase } from '@/test/database';
import { buildSavedQuote, buildShareCard } from '@/test/factories/quotes';

let db;
beforeEach(async () => {
  db = await createTestDatabase();
  await db.insertRows('quotes', [
    buildSavedQuote({ id: 'first' }),
    buildSavedQuote({ id: 'second' }),
  ]);
  await db.insertRows('shareCards', [
    buildShareCard({ id: 'first-card', quoteId: 'first' }),
    buildShareCard({ id: 'second-card', quoteId: 'second' }),
  ]);
});

test('deletes only the given quote and its share cards', async () => {
  await db.runCommand(deleteSavedQuote, 'first');

  expect(await db.selectRows('quotes')).toMatchObject([{ id: 'second' }]);
  expect(await db.selectRows('shareCards')).toMatchObject([{ id: 'second-card' }]);
});

test('keeps the share cards when the quote cannot be deleted', async () => {
  db.failStatements(/DELETE FROM quotes/);

  await expect(db.runCommand(deleteSavedQuote, 'first')).rejects.toThrow('Injected failure');
  expect(await db.selectRows('shareCards')).toHaveLength(2);
});
