import { screen } from '@testing-library/react-native';

import { findArticle } from '@/content/articles';
import { listArticleQuestions } from '@/content/questions';
import { answerQuestions } from '@/test/quiz';
import { openArticle } from '@/test/reader';
import { press, pressAndWait, renderApp } from '@/test/renderApp';

const ARTICLE = findArticle('midday-meals');
const ARTICLE_QUESTIONS = listArticleQuestions(ARTICLE.id);

async function finishPracticeRound(outcome) {
  const { db } = await renderApp();
  await openArticle(ARTICLE.id);
  await pressAndWait('விடையளித்துப் பார்');
  const askedQuestions = await answerQuestions(ARTICLE_QUESTIONS.map(() => outcome));
  return { db, askedQuestions };
}

test("a practice round asks the article's own questions", async () => {
  const { askedQuestions } = await finishPracticeRound('correct');

  expect(askedQuestions).toEqual(ARTICLE_QUESTIONS);
});

test('a perfect practice round stores nothing and earns no badge', async () => {
  const { db } = await finishPracticeRound('correct');

  expect(await db.selectRows('activeQuizzes')).toEqual([]);
  expect(await db.selectRows('quizAttempts')).toEqual([]);
  expect(await db.selectRows('earnedBadges')).toEqual([]);
});

test('a practice result counts the incorrect answers', async () => {
  await finishPracticeRound('incorrect');

  expect(screen.getByLabelText(`தவறு ${ARTICLE_QUESTIONS.length}`)).toBeOnTheScreen();
});

test("a practice result is still open after reading a missed question's paragraph", async () => {
  await finishPracticeRound('incorrect');

  await press(ARTICLE_QUESTIONS[0].promptTa);
  await press('பின் செல்');

  expect(screen.getByRole('heading', { name: 'மீண்டும் பார்க்க' })).toBeOnTheScreen();
});

test('a practice result leads back to the article', async () => {
  await finishPracticeRound('correct');

  await press('முடிந்தது');

  expect(screen.getByRole('heading', { name: ARTICLE.titleTa })).toBeOnTheScreen();
});
