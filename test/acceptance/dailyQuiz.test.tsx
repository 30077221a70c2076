import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { updateSettings } from '@/database/commands/updateSettings';
import { advanceTime } from '@/test/clock';
import { silenceErrorLog } from '@/test/console';
import { createTestDatabase } from '@/test/database';
import { resumeAppAt, setWindow } from '@/test/device';
import { buildAttemptRow } from '@/test/factories/quiz';
import {
  answerQuestions,
  getOptionLabel,
  getVisibleQuestion,
  renderQuizHub,
  renderStartedQuiz,
} from '@/test/quiz';
import { closeApp, press, pressAndWait } from '@/test/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const START_BUTTON = { name: 'விடையளிக்கத் தொடங்கு' };
const FOUR_OF_FIVE = ['correct', 'correct', 'incorrect', 'correct', 'correct'];

async function renderHubAfterAttempt(date) {
  const db = await createTestDatabase();
  await db.insertRows('quizAttempts', [buildAttemptRow({ date, score: 3 })]);
  await renderQuizHub({ db });
}

async function selectAnswers(db) {
  const [quiz] = await db.selectRows('activeQuizzes');
  return JSON.parse(quiz.answers);
}

test('acceptance 7: a finished daily quiz shows its score and cannot be started again', async () => {
  const { db } = await renderStartedQuiz('daily');
  await answerQuestions(FOUR_OF_FIVE);
  await press('முடிந்தது');
  expect(screen.getByText('முடிந்தது, மதிப்பெண் 4/5')).toBeOnTheScreen();

  await closeApp();
  await renderQuizHub({ db });

  expect(screen.getByText('முடிந்தது, மதிப்பெண் 4/5')).toBeOnTheScreen();
  expect(screen.queryByRole('button', START_BUTTON)).toBeNull();
});

test('a daily quiz resumes at its first unanswered question after a relaunch', async () => {
  const { db } = await renderStartedQuiz('daily');
  await answerQuestions(['correct', 'incorrect']);
  const thirdQuestion = getVisibleQuestion();
  await closeApp();

  await renderQuizHub({ db });
  await pressAndWait('தொடர்ந்து விடையளி');

  expect(screen.getByText('கேள்வி 3 / 5')).toBeOnTheScreen();
  expect(screen.getByText(thirdQuestion.promptTa)).toBeOnTheScreen();
});

test('finishing sends one quiz_finished event after opt-in', async () => {
  const db = await createTestDatabase();
  await db.runCommand(updateSettings, { analyticsOptIn: true });
  const { services } = await renderStartedQuiz('daily', { db });

  await answerQuestions(FOUR_OF_FIVE);

  expect(services.analytics.events).toEqual([
    { event: 'quiz_finished', props: { mode: 'daily', score: 4 } },
  ]);
});

describe('an incorrect answer', () => {
  beforeEach(async () => {
    await renderStartedQuiz('daily');
    await press(getOptionLabel(1));
  });

  test('labels the correct and the chosen option', () => {
    expect(screen.getByLabelText(`${getOptionLabel(0)}, சரியான விடை`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`${getOptionLabel(1)}, தவறான விடை`)).toBeOnTheScreen();
  });

  test('shows the explanation', () => {
    expect(screen.getByText(getVisibleQuestion().explanationTa)).toBeOnTheScreen();
  });

  test('is announced with the correct answer', () => {
    const { options, correctIndex, explanationTa } = getVisibleQuestion();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `தவறான விடை. சரியான விடை: ${options[correctIndex]}. ${explanationTa}`,
    );
  });

  test('plays the error haptic once', () => {
    expect(Haptics.notificationAsync.mock.calls).toEqual([['error']]);
  });
});

test('the explanation is shown at the largest text size', async () => {
  setWindow({ width: 320, height: 568, fontScale: 2.5 });
  await renderStartedQuiz('daily');

  await press(getOptionLabel(0));

  expect(screen.getByText(getVisibleQuestion().explanationTa)).toBeOnTheScreen();
});

describe('day rollover', () => {
  test('a quiz from 23:59 to 00:01 keeps its questions and date, and the next is available', async () => {
    jest.setSystemTime(new Date('2027-07-14T23:59:00'));
    const { db } = await renderStartedQuiz('daily');
    const [{ questionIds }] = await db.selectRows('activeQuizzes');

    await answerQuestions(['correct', 'incorrect']);
    await advanceTime(120_000);
    await answerQuestions(['correct', 'correct', 'correct']);
    await press('முடிந்தது');

    expect(await db.selectRows('quizAttempts')).toMatchObject([
      { date: '2027-07-14', questionIds, score: 4 },
    ]);
    expect(screen.getByRole('button', START_BUTTON)).toBeOnTheScreen();
  });

  test('a quiz left open overnight can be finished for its own date', async () => {
    const { db } = await renderStartedQuiz('daily');
    await answerQuestions(['correct', 'incorrect']);

    await resumeAppAt('2027-07-16T07:00:00');
    await answerQuestions(['correct', 'correct', 'correct']);

    expect(await db.selectRows('quizAttempts')).toMatchObject([{ date: '2027-07-15', score: 4 }]);
  });

  test('Home offers the next quiz on resuming the next morning', async () => {
    await renderHubAfterAttempt('2027-07-15');
    await press('பின் செல்');
    expect(screen.getByLabelText('இன்றைய சவால், முடிந்தது · 3/5')).toBeOnTheScreen();

    await resumeAppAt('2027-07-16T07:00:00');

    expect(screen.getByLabelText('இன்றைய சவால், 5 கேள்விகள்')).toBeOnTheScreen();
  });

  test('an open hub offers the next quiz at midnight', async () => {
    jest.setSystemTime(new Date('2027-07-14T23:59:00'));
    await renderHubAfterAttempt('2027-07-14');

    await advanceTime(60_000);

    expect(screen.getByRole('button', START_BUTTON)).toBeOnTheScreen();
  });

  test('a clock set back to a finished day shows that day as completed', async () => {
    await renderHubAfterAttempt('2027-07-14');

    await resumeAppAt('2027-07-14T12:00:00');

    expect(screen.getByText('முடிந்தது, மதிப்பெண் 3/5')).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  test('during a slow write records only the first answer', async () => {
    const { db } = await renderStartedQuiz('daily');
    db.delayStatements(/INSERT INTO activeQuizzes/, 500);

    await press(getOptionLabel(0));
    await press(getOptionLabel(1));
    await advanceTime(1500);

    expect(await selectAnswers(db)).toEqual([getVisibleQuestion().correctIndex, -1, -1, -1, -1]);
  });

  test('on an option does not press the Next button that appears over it', async () => {
    await renderStartedQuiz('daily');

    await press(getOptionLabel(0));
    await press('அடுத்த கேள்வி');

    expect(screen.getByText('கேள்வி 1 / 5')).toBeOnTheScreen();
  });

  test('on Next leaves the next question unanswered', async () => {
    const { db } = await renderStartedQuiz('daily');
    await pressAndWait(getOptionLabel(0));

    await press('அடுத்த கேள்வி');
    await press(getOptionLabel(0));

    expect((await selectAnswers(db)).slice(1)).toEqual([-1, -1, -1, -1]);
  });
});

test('Close works immediately after an answer', async () => {
  await renderStartedQuiz('daily');
  await press(getOptionLabel(0));

  await press('மூடு');

  expect(screen.getByRole('button', { name: 'தொடர்ந்து விடையளி' })).toBeOnTheScreen();
});

describe('a failed write', () => {
  beforeEach(silenceErrorLog);

  test('of an answer is reported and leaves the question open', async () => {
    const { db } = await renderStartedQuiz('daily');
    db.failStatements(/INSERT INTO activeQuizzes/);

    await pressAndWait(getOptionLabel(0));

    expect(screen.getByText(/^சேமிக்க முடியவில்லை/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: getOptionLabel(0) })).toBeEnabled();
  });

  test('at the start can be retried', async () => {
    const db = await createTestDatabase();
    db.failStatements(/INSERT INTO activeQuizzes/);
    await renderStartedQuiz('daily', { db });

    db.clearFaults();
    await pressAndWait('மீண்டும் முயல்க');

    expect(screen.getByText('கேள்வி 1 / 5')).toBeOnTheScreen();
  });
});
