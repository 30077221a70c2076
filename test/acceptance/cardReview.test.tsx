import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { findArticle } from '@/content/articles';
import { openCards } from '@/test/cards';
import { advanceTime } from '@/test/clock';
import { silenceErrorLog } from '@/test/console';
import { setWindow } from '@/test/device';
import { buildStudyCard } from '@/test/factories/studyCards';
import {} from '@/test/quiz';
import { press, pressAndWait } from '@/test/renderApp';

const FIRST_CARD = buildStudyCard();
const SECOND_CARD = buildStudyCard({ id: 'card-2', front: 'எந்த ஆண்டு?', back: '1956' });
const SHOW_ANSWER = 'விடையைக் காட்டு';
const UNDO = 'முந்தைய மதிப்பீட்டைத் திரும்பப் பெறு';
const AGAIN = /^மீண்டும்,/;
const GOOD = /^தெரியும்,/;

async function startReview(cards = [FIRST_CARD, SECOND_CARD], settings = {}) {
  const app = await openCards(cards, settings);
  await press('பயிற்சியைத் தொடங்கு');
  return app;
}

async function gradeCurrentCard(grade: RegExp) {
  await pressAndWait(SHOW_ANSWER);
  await pressAndWait(grade);
}

test('acceptance 6: Good moves a new card to box 2, due in 2 days, and lowers the due count', async () => {
  const { db } = await openCards([FIRST_CARD, SECOND_CARD]);
  expect(screen.getByText('2 அட்டைகள்')).toBeOnTheScreen();

  await press('பயிற்சியைத் தொடங்கு');
  await gradeCurrentCard(GOOD);
  await press('மூடு');

  expect((await db.selectRows('studyCards'))[0]).toMatchObject({ box: 2, dueDate: '2027-07-17' });
  expect(screen.getByText('1 அட்டை')).toBeOnTheScreen();
});

test('each grade is a button labelled with its interval', async () => {
  await startReview([buildStudyCard({ box: 3 })]);

  await press(SHOW_ANSWER);

  expect(screen.getByRole('button', { name: 'மீண்டும், 1 நாள்' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'கடினம், 4 நாள்கள்' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'தெரியும், 8 நாள்கள்' })).toBeOnTheScreen();
});

test('a card graded after midnight is scheduled from the new date', async () => {
  jest.setSystemTime(new Date('2027-07-15T23:59:00+05:30'));
  const { db } = await startReview([FIRST_CARD]);

  await advanceTime(120_000);
  await gradeCurrentCard(GOOD);

  expect(await db.selectRows('studyCards')).toMatchObject([{ dueDate: '2027-07-18' }]);
});

test('a grade that failed to save can be given again', async () => {
  silenceErrorLog();
  const { db } = await startReview();
  db.failStatements(/UPDATE studyCards/);
  await gradeCurrentCard(GOOD);
  expect(screen.getByText(/^சேமிக்க முடியவில்லை/)).toBeOnTheScreen();

  db.clearFaults();
  await press(GOOD);

  expect(await db.selectRows('studyCards')).toMatchObject([{ box: 2 }, { box: 1 }]);
});

test('undo returns to the previous card and replaces its review', async () => {
  const { db } = await startReview();
  await gradeCurrentCard(AGAIN);

  await pressAndWait(UNDO);
  await press(GOOD);

  expect(await db.selectRows('cardReviews')).toMatchObject([{ cardId: 'card-1', grade: 'good' }]);
});

describe('a double tap', () => {
  test('on Good grades one card while the write is slow', async () => {
    const { db } = await startReview();
    db.delayStatements(/UPDATE studyCards/, 500);
    await pressAndWait(SHOW_ANSWER);

    await press(GOOD);
    await press(GOOD);
    await advanceTime(2000);

    expect(await db.selectRows('studyCards')).toMatchObject([{ box: 2 }, SECOND_CARD]);
    expect(await db.selectRows('cardReviews')).toHaveLength(1);
    expect(screen.getByLabelText(SECOND_CARD.front)).toBeOnTheScreen();
  });

  test('on Good does not reveal the next card when the write is fast', async () => {
    await startReview();
    await pressAndWait(SHOW_ANSWER);

    await press(GOOD);
    await press(SHOW_ANSWER);

    expect(screen.queryByText(SECOND_CARD.back)).toBeNull();
  });

  test.each([
    ['the reveal button', SHOW_ANSWER, GOOD],
    ['the card', FIRST_CARD.front, FIRST_CARD.front],
  ])('on %s leaves the card revealed and ungraded', async (_name, firstTarget, secondTarget) => {
    const { db } = await startReview();

    await press(firstTarget);
    await press(secondTarget);

    expect(screen.getByText(FIRST_CARD.back)).toBeOnTheScreen();
    expect(await db.selectRows('cardReviews')).toEqual([]);
  });
});

describe('the summary', () => {
  test('gives the card count and the next due date', async () => {
    await startReview();

    await gradeCurrentCard(GOOD);
    await gradeCurrentCard(GOOD);

    expect(screen.getByText('2 அட்டைகளைப் பார்த்தீர்கள்')).toBeOnTheScreen();
    expect(screen.getByText('அடுத்த பயிற்சி: ஜூலை 17')).toBeOnTheScreen();
  });

  test('lists only the cards graded Again', async () => {
    await startReview();

    await gradeCurrentCard(AGAIN);
    await gradeCurrentCard(GOOD);

    expect(screen.getByText(FIRST_CARD.back)).toBeOnTheScreen();
    expect(screen.queryByText(SECOND_CARD.back)).toBeNull();
  });

  test('sends review_finished once, even if the last card is graded again', async () => {
    const { services } = await startReview([FIRST_CARD], { analyticsOptIn: true });
    await gradeCurrentCard(AGAIN);

    await pressAndWait(UNDO);
    await press(GOOD);

    expect(services.analytics.events).toEqual([
      { event: 'review_finished', props: { cardCount: 1 } },
    ]);
  });
});

describe('the source link', () => {
  test('opens the article', async () => {
    const article = findArticle('midday-meals');
    await startReview([buildStudyCard({ articleId: article.id })]);
    await pressAndWait(SHOW_ANSWER);

    await press(/^கட்டுரையைப் படிக்க/);

    expect(screen.getByRole('heading', { name: article.titleTa })).toBeOnTheScreen();
  });

  test('is hidden when the article is not in the content', async () => {
    await startReview([buildStudyCard({ articleId: 'removed-article' })]);

    await press(SHOW_ANSWER);

    expect(screen.queryByLabelText(/^கட்டுரையைப் படிக்க/)).toBeNull();
  });
});

describe('a screen reader', () => {
  test('gets only the front before the reveal', async () => {
    await startReview();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(FIRST_CARD.front);
    expect(screen.queryByRole('button', { name: /சத்தியமூர்த்தி/ })).toBeNull();
  });

  test('gets the back when the card is activated', async () => {
    await startReview();

    await press(FIRST_CARD.front);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'விடை: சத்தியமூர்த்தி',
    );
  });

  test('gets a blank in words', async () => {
    await startReview([buildStudyCard({ front: 'குரு _____ ஆவார்.' })]);

    expect(screen.getByLabelText('குரு கோடிட்ட இடம் ஆவார்.')).toBeOnTheScreen();
  });
});

test('the grade buttons become full-width rows at the largest text on a 320 dp screen', async () => {
  setWindow({ width: 320, fontScale: 2 });
  await startReview([FIRST_CARD], { fontScale: 200 });

  await press(SHOW_ANSWER);

  expect(screen.getByRole('button', { name: GOOD })).toHaveStyle({ flexDirection: 'row' });
});

describe('the flip', () => {
  test('is animated by default', async () => {
    await startReview();

    await press(SHOW_ANSWER);

    expect(screen.getByTestId('flip-card')).toHaveStyle({ animationDuration: 240 });
  });

  test('is not animated under reduced motion', async () => {
    await startReview([FIRST_CARD], { reducedMotion: true });

    await press(SHOW_ANSWER);

    expect(screen.getByTestId('flip-card')).not.toHaveStyle({ animationDuration: 240 });
  });
});
