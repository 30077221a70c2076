import { getCardSummary, listDueCards, listStudyCards } from '@/database/repositories/studyCards';
import { createTestDatabase } from '@/test/database';
import { buildStudyCard } from '@/test/factories/studyCards';

const SCHEDULED_CARDS = [
  { id: 'today', dueDate: '2027-07-15' },
  { id: 'august', dueDate: '2027-08-01' },
  { id: 'overdue', dueDate: '2027-07-01' },
  { id: 'tomorrow', dueDate: '2027-07-16' },
];

async function storeCards(overrides: object[]) {
  const db = await createTestDatabase();
  await db.insertRows('studyCards', overrides.map(buildStudyCard));
  return db.connection;
}

test('the summary counts overdue cards as due and gives the nearest later date', async () => {
  const summary = await getCardSummary(await storeCards(SCHEDULED_CARDS), '2027-07-15');

  expect(summary).toEqual({ cardCount: 4, dueCount: 2, nextDueDate: '2027-07-16' });
});

test('the summary of no cards has no next date', async () => {
  const summary = await getCardSummary(await storeCards([]), '2027-07-15');

  expect(summary).toEqual({ cardCount: 0, dueCount: 0, nextDueDate: null });
});

test('due cards are listed most overdue first', async () => {
  const cards = await listDueCards(await storeCards(SCHEDULED_CARDS), '2027-07-15');

  expect(cards).toMatchObject([{ id: 'overdue' }, { id: 'today' }]);
});

test('a limit keeps the newest cards', async () => {
  const connection = await storeCards([
    { id: 'first', createdAt: '2027-07-01T00:00:00.000Z' },
    { id: 'second', createdAt: '2027-07-02T00:00:00.000Z' },
  ]);

  expect(await listStudyCards(connection, '', 1)).toMatchObject([{ id: 'second' }]);
});

test.each([
  ['the front', { front: 'மதிய உணவு' }, 'உணவு'],
  ['the back', { back: 'மதிய உணவு' }, 'உணவு'],
  ['a decomposed vowel sign', { front: 'கொடி' }, 'க\u0bc6\u0bbeடி'],
  ['Latin letters in either case', { front: 'IIT' }, 'iit'],
  ['% literally', { back: '37%' }, '%'],
])('a search matches %s', async (_name, sides, searchText) => {
  const connection = await storeCards([{ id: 'other' }, { id: 'match', ...sides }]);

  expect(await listStudyCards(connection, searchText, 10)).toMatchObject([{ id: 'match' }]);
});
