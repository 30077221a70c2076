import { QUESTIONS } from '@/content/questions';
import { addQuestionCards } from '@/database/commands/addQuestionCards';
import { createTestDatabase } from '@/test/database';
import { buildStudyCard } from '@/test/factories/studyCards';

const [FIRST_QUESTION, SECOND_QUESTION] = QUESTIONS;

test('a question becomes a card that is due today', async () => {
  const db = await createTestDatabase();

  await db.runCommand(addQuestionCards, [FIRST_QUESTION]);

  expect(await db.selectRows('studyCards')).toMatchObject([
    { front: FIRST_QUESTION.promptTa, box: 1, dueDate: '2027-07-15' },
  ]);
});

test('addedCount excludes questions that already have a card', async () => {
  const db = await createTestDatabase();
  await db.runCommand(addQuestionCards, [FIRST_QUESTION]);

  const result = await db.runCommand(addQuestionCards, [FIRST_QUESTION, SECOND_QUESTION]);

  expect(result).toEqual({ addedCount: 1 });
});

test.each([
  ['an edited card of the question', buildStudyCard({ id: FIRST_QUESTION.id, box: 4 })],
  ['a typed card with the same front', buildStudyCard({ front: FIRST_QUESTION.promptTa })],
])('%s is neither duplicated nor reset', async (_name, card) => {
  const db = await createTestDatabase();
  await db.insertRows('studyCards', [card]);

  await db.runCommand(addQuestionCards, [FIRST_QUESTION]);

  expect(await db.selectRows('studyCards')).toEqual([card]);
});
