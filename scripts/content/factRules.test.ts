import { facts, getById } from '@/scripts/content/evidence';
import { isPublishable, isQuizzable } from '@/scripts/content/factRules';

test.each([
  ['a corroborated fact', 'F001'],
  ['a single-source fact from a textbook', 'F164'],
])('%s is quizzable', (_, factId) => {
  expect(isQuizzable(getById(facts, factId))).toBe(true);
});

test.each([
  ['a single-source fact from a tribute site', 'F005'],
  ['a single-source fact from a government page that repeats Wikipedia', 'F318'],
  ['a disputed fact', 'F013'],
  ['an anecdote from a textbook', 'F210'],
  ['a corroborated fact whose note forbids quizzing', 'F012'],
])('%s is not quizzable', (_, factId) => {
  expect(isQuizzable(getById(facts, factId))).toBe(false);
});

test('a fact whose note forbids publishing is not publishable', () => {
  expect(isPublishable(getById(facts, 'F133'))).toBe(false);
});
