import { facts, getById } from '@/scripts/content/evidence';
import { isQuizzable } from '@/scripts/content/factRules';
import { extractFigures, findUnsupportedFigures } from '@/scripts/content/figures';
import {
  findDuplicates,
  getCorrectAnswer,
  getIds,
  readArticles,
  readQuestions,
} from '@/test/contentLibrary';
import { countLetters } from '@/utils/text';

const YEAR_OR_DATE =
  /\b(?:18|19|20)\d\d\b|(?:ஜனவரி|பிப்ரவரி|மார்ச்|ஏப்ரல்|மே|ஜூன்|ஜூலை|ஆகஸ்ட்|செப்டம்பர்|அக்டோபர்|நவம்பர்|டிசம்பர்) \d/;

const articles = readArticles();
const questions = readQuestions();

describe('the question bank', () => {
  test('has at least 150 questions', () => {
    expect(questions.length).toBeGreaterThanOrEqual(150);
  });

  test('has unique ids', () => {
    expect(findDuplicates(getIds(questions))).toEqual([]);
  });

  test('has unique prompts', () => {
    expect(findDuplicates(questions.map((question) => question.promptTa))).toEqual([]);
  });

  test('has at most two questions on a fact', () => {
    const overusedFacts = facts.filter(
      (fact) => questions.filter(({ factId }) => factId === fact.id).length > 2,
    );

    expect(getIds(overusedFacts)).toEqual([]);
  });

  test('asks for a year or date in at most a third of its questions', () => {
    const dateAnswers = questions
      .map(getCorrectAnswer)
      .filter((answer) => YEAR_OR_DATE.test(answer));

    expect(dateAnswers.length / questions.length).toBeLessThanOrEqual(1 / 3);
  });

  test.each([0, 1, 2, 3])('has 22 to 28 per cent of its correct answers at index %i', (index) => {
    const count = questions.filter((question) => question.correctIndex === index).length;

    expect(count / questions.length).toBeGreaterThanOrEqual(0.22);
    expect(count / questions.length).toBeLessThanOrEqual(0.28);
  });

  test.each(articles)('has 3 questions on $id, or one for each quizzable fact', (article) => {
    const quizzableFacts = article.factIds.map((id) => getById(facts, id)).filter(isQuizzable);
    const count = questions.filter((question) => question.articleId === article.id).length;

    expect(count).toBeGreaterThanOrEqual(Math.min(3, quizzableFacts.length));
  });
});

describe.each(questions)('question $id', (question) => {
  test('rests on a quizzable fact', () => {
    expect(isQuizzable(getById(facts, question.factId))).toBe(true);
  });

  test('links to an article that cites its fact', () => {
    expect(getById(articles, question.articleId).factIds).toContain(question.factId);
  });

  test('points to a paragraph of its article', () => {
    expect(question.paragraphIndex).toBeLessThan(
      getById(articles, question.articleId).bodyTa.length,
    );
  });

  test('points to a paragraph that has the figures of its correct answer', () => {
    const paragraph = getById(articles, question.articleId).bodyTa[question.paragraphIndex] ?? '';

    expect(extractFigures(paragraph)).toEqual(
      expect.arrayContaining(extractFigures(getCorrectAnswer(question))),
    );
  });

  test('takes every figure in its correct answer from its fact', () => {
    const fact = getById(facts, question.factId);

    expect(findUnsupportedFigures(getCorrectAnswer(question), [fact])).toEqual([]);
  });

  test('has distinct options', () => {
    expect(findDuplicates(question.options)).toEqual([]);
  });

  test('has a prompt that fits the 300 letters of a flashcard', () => {
    expect(countLetters(question.promptTa)).toBeLessThanOrEqual(300);
  });
});
