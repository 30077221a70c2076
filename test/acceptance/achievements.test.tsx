import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ARTICLES } from '@/content/articles';
import { findBadge } from '@/content/badges';
import { updateSettings } from '@/database/commands/updateSettings';
import { advanceTime } from '@/test/clock';
import { silenceErrorLog } from '@/test/console';
import { createTestDatabase, TEST_NOW } from '@/test/database';
import { pressHardwareBack, setAppState } from '@/test/device';
import { buildActiveQuizRow, buildAttemptRow } from '@/test/factories/quiz';
import { answerQuestions, renderStartedQuiz } from '@/test/quiz';
import { openArticle } from '@/test/reader';
import { closeApp, openMenuEntry, press, renderApp } from '@/test/renderApp';

const CELEBRATION_MESSAGE = /புதிய பதக்கம் பெற்றுள்ளீர்கள்/;
const REVEAL_DURATION_MS = 550;

async function renderWithPendingBadges(badgeIds = ['first-article'], settings = {}) {
  const db = await createTestDatabase();
  await db.runCommand(updateSettings, settings);
  const earnedAt = TEST_NOW.toISOString();
  const rows = badgeIds.map((badgeId) => ({ badgeId, earnedAt, isCelebrationPending: 1 }));
  await db.insertRows('earnedBadges', rows);
  return renderApp({ db });
}

function getMedal() {
  return screen.getByTestId('medal', { includeHiddenElements: true });
}

describe('the grid', () => {
  test('has 8 locked badges on a fresh install', async () => {
    await renderApp();

    await openMenuEntry('பதக்கங்கள்');

    expect(screen.getAllByLabelText(/இன்னும் பெறவில்லை/)).toHaveLength(8);
  });

  test('shows the condition and progress of a locked badge', async () => {
    const db = await createTestDatabase();
    await db.insertRows('quizAttempts', [buildAttemptRow({ mode: 'timed', score: 6 })]);
    await renderApp({ db });

    await openMenuEntry('பதக்கங்கள்');

    expect(screen.getByText(findBadge('timed-quiz-eight').conditionTa)).toBeOnTheScreen();
    expect(screen.getByText('6/8')).toBeOnTheScreen();
  });

  test.each([
    ['முதல் அடி', 'நூலகம்'],
    ['மின்னல் வேகம்', 'வினாடி வினா'],
    ['நினைவாற்றல்', 'பயிற்சி அட்டை'],
    ['முதல் பகிர்வு', 'பொன்மொழி'],
  ])('leads from the locked badge %s to the screen %s', async (badgeName, screenTitle) => {
    await renderApp();
    await openMenuEntry('பதக்கங்கள்');

    await press(new RegExp(`^${badgeName},`));

    expect(screen.getByRole('heading', { name: screenTitle })).toBeOnTheScreen();
  });
});

describe('the celebration', () => {
  test('waits until the user leaves the quiz result', async () => {
    await renderStartedQuiz('daily');
    await answerQuestions(Array(5).fill('correct'));
    expect(screen.queryByText(CELEBRATION_MESSAGE)).toBeNull();

    await press('முடிந்தது');

    expect(screen.getByRole('heading', { name: 'முழு மதிப்பெண்' })).toBeOnTheScreen();
  });

  test('waits until the user leaves the Reader', async () => {
    await renderApp();
    await openArticle(ARTICLES[0].id, { viewportHeight: 10_000 });
    await setAppState('background');
    await setAppState('active');
    expect(screen.queryByText(CELEBRATION_MESSAGE)).toBeNull();

    await press('பின் செல்');

    expect(screen.getByRole('heading', { name: 'முதல் அடி' })).toBeOnTheScreen();
  });

  test('does not interrupt a daily quiz when an expiring timed quiz earns a badge', async () => {
    const db = await createTestDatabase();
    await db.insertRows('activeQuizzes', [buildActiveQuizRow({ correctCount: 8 })]);
    await renderStartedQuiz('daily', { db });

    await advanceTime(120_000);

    expect(await db.selectRows('earnedBadges')).toHaveLength(1);
    expect(screen.queryByText(CELEBRATION_MESSAGE)).toBeNull();
  });

  test('waits until an open sheet has closed', async () => {
    const db = await createTestDatabase();
    await db.insertRows('activeQuizzes', [buildActiveQuizRow({ correctCount: 8 })]);
    await renderApp({ db });
    await press('எல்லாப் பகுதிகளும்');
    await advanceTime(120_000);
    expect(screen.queryByText(CELEBRATION_MESSAGE)).toBeNull();

    await press('மூடு');

    expect(screen.getByText(CELEBRATION_MESSAGE)).toBeOnTheScreen();
  });

  test('waits until the app is active', async () => {
    await setAppState('background');
    await renderWithPendingBadges();
    expect(screen.queryByText(CELEBRATION_MESSAGE)).toBeNull();

    await setAppState('active');

    expect(screen.getByText(CELEBRATION_MESSAGE)).toBeOnTheScreen();
  });

  test('is not repeated after a relaunch', async () => {
    const { db } = await renderWithPendingBadges();
    await advanceTime(REVEAL_DURATION_MS);
    await press('மூடு');
    await closeApp();

    await renderApp({ db });

    expect(screen.queryByText(CELEBRATION_MESSAGE)).toBeNull();
  });

  test('returns after a relaunch when a double Back press closed it unseen', async () => {
    const { db } = await renderApp();
    await openArticle(ARTICLES[0].id, { viewportHeight: 10_000 });
    await pressHardwareBack();
    fireEvent(screen.getByText(CELEBRATION_MESSAGE), 'requestClose');
    await closeApp();

    await renderApp({ db });

    expect(screen.getByText(CELEBRATION_MESSAGE)).toBeOnTheScreen();
  });

  test('is announced with the name of its badge', async () => {
    await renderWithPendingBadges();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'வாழ்த்துகள்! புதிய பதக்கம் பெற்றுள்ளீர்கள். முதல் அடி',
    );
  });

  test('is animated by default', async () => {
    await renderWithPendingBadges();

    expect(getMedal()).toHaveStyle({ animationDuration: REVEAL_DURATION_MS });
  });

  test('is not animated under reduced motion', async () => {
    await renderWithPendingBadges(['first-article'], { reducedMotion: true });

    expect(getMedal()).not.toHaveStyle({ animationDuration: REVEAL_DURATION_MS });
  });

  test('shows several badges one after another', async () => {
    await renderWithPendingBadges(['first-article', 'fifty-reviews']);
    expect(screen.getByRole('heading', { name: 'முதல் அடி' })).toBeOnTheScreen();

    await press('மூடு');

    expect(screen.getByRole('heading', { name: 'நினைவாற்றல்' })).toBeOnTheScreen();
  });

  test('leads to the earned badge in the grid', async () => {
    await renderWithPendingBadges();

    await press('பதக்கங்களைப் பார்');

    expect(screen.getByLabelText('முதல் அடி, பெற்ற பதக்கம், ஜூலை 15, 2027')).toBeOnTheScreen();
    expect(screen.queryByText(CELEBRATION_MESSAGE)).toBeNull();
  });

  test('closes even when its dismissal cannot be stored', async () => {
    silenceErrorLog();
    const { db } = await renderWithPendingBadges();
    await advanceTime(REVEAL_DURATION_MS);
    db.failStatements(/UPDATE earnedBadges/);

    await press('மூடு');

    expect(screen.queryByText(CELEBRATION_MESSAGE)).toBeNull();
  });
});
