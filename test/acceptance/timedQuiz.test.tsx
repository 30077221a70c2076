import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '@/test/clock';
import { silenceErrorLog } from '@/test/console';
import { TEST_NOW } from '@/test/database';
import { setAppState } from '@/test/device';
import { answerQuestions, getOptionLabel, renderQuizHub, renderStartedQuiz } from '@/test/quiz';
import { closeApp, press, pressAndWait } from '@/test/renderApp';

/** Sets the clock without running timers, as happens while the app is suspended. */
function setClockOffset(seconds) {
  jest.setSystemTime(TEST_NOW.getTime() + seconds * 1000);
}

test('acceptance 8: a timed quiz ends after 120 s, scored out of 10', async () => {
  const { db } = await renderStartedQuiz('timed');
  await answerQuestions(['correct', 'correct', 'correct']);

  await advanceTime(120_000);

  expect(screen.getByRole('heading', { name: 'நேரம் முடிந்தது' })).toBeOnTheScreen();
  expect(screen.getByLabelText('மதிப்பெண் 10க்கு 3')).toBeOnTheScreen();
  expect(screen.getAllByText('விடையளிக்கவில்லை')).toHaveLength(7);
  expect(await db.selectRows('quizAttempts')).toMatchObject([{ score: 3, durationSec: 120 }]);
});

test('time in the background counts', async () => {
  await renderStartedQuiz('timed');

  await setAppState('background');
  setClockOffset(45.5);
  await setAppState('active');

  expect(screen.getByRole('timer', { name: 'இன்னும் 75 வினாடிகள்' })).toBeOnTheScreen();
});

test('a relaunch resumes the question and the remaining time', async () => {
  const { db } = await renderStartedQuiz('timed');
  await answerQuestions(['correct']);
  await closeApp();

  setClockOffset(30.2);
  await renderQuizHub({ db });
  await pressAndWait('நேரச் சவாலைத் தொடர்');

  expect(screen.getByText('கேள்வி 2 / 10')).toBeOnTheScreen();
  expect(screen.getByText('1:30')).toBeOnTheScreen();
});

test('an attempt that expired while the app was closed is listed after a relaunch', async () => {
  const { db } = await renderStartedQuiz('timed');
  await answerQuestions(['correct']);
  await closeApp();

  setClockOffset(600);
  await renderQuizHub({ db });

  expect(screen.getByLabelText('நேரச் சவால், இன்று, மதிப்பெண் 10க்கு 1')).toBeOnTheScreen();
});

test('an attempt that expires on another screen is stored without opening its result', async () => {
  const { db } = await renderStartedQuiz('timed');
  await answerQuestions(['correct']);
  await press('மூடு');
  await press('பின் செல்');

  await advanceTime(120_000);

  expect(await db.selectRows('quizAttempts')).toMatchObject([{ mode: 'timed', score: 1 }]);
  expect(screen.queryByText('நேரம் முடிந்தது')).toBeNull();
});

test('an answer after the deadline does not count', async () => {
  await renderStartedQuiz('timed');

  setClockOffset(121);
  await pressAndWait(getOptionLabel(0));

  expect(screen.getByLabelText('மதிப்பெண் 10க்கு 0')).toBeOnTheScreen();
});

test("the last answer's feedback stays open past the deadline", async () => {
  await renderStartedQuiz('timed');
  await answerQuestions(Array(9).fill('incorrect'));

  await press(getOptionLabel(0));
  await advanceTime(120_000);

  expect(screen.getByRole('button', { name: 'முடிவைப் பார்' })).toBeOnTheScreen();
});

test('the last 15 s are announced', async () => {
  await renderStartedQuiz('timed');

  await advanceTime(105_000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('இன்னும் 15 வினாடிகள்');
});

describe('after the write at the deadline has failed', () => {
  let db;
  beforeEach(async () => {
    silenceErrorLog();
    ({ db } = await renderStartedQuiz('timed'));
    await answerQuestions(['correct']);
    db.failStatements(/INSERT INTO quizAttempts/);
    await advanceTime(120_000);
    db.clearFaults();
  });

  test('the failure is reported', () => {
    expect(screen.getByText(/^சேமிக்க முடியவில்லை/)).toBeOnTheScreen();
  });

  test('the result button retries the write', async () => {
    await press('முடிவைப் பார்');

    expect(screen.getByLabelText('மதிப்பெண் 10க்கு 1')).toBeOnTheScreen();
  });

  test('the hub starts a new quiz and stores the expired one', async () => {
    await press('மூடு');

    await press('நேரச் சவாலைத் தொடங்கு');

    expect(await db.selectRows('quizAttempts')).toMatchObject([{ score: 1, durationSec: 120 }]);
  });
});

describe('after the clock is set back an hour', () => {
  beforeEach(async () => {
    await renderStartedQuiz('timed');
    await setAppState('background');
    setClockOffset(-3600);
    await setAppState('active');
  });

  test('120 s remain', () => {
    expect(screen.getByRole('timer', { name: 'இன்னும் 120 வினாடிகள்' })).toBeOnTheScreen();
  });

  test('the quiz ends 120 s later', async () => {
    await advanceTime(120_000);

    expect(screen.getByRole('heading', { name: 'நேரம் முடிந்தது' })).toBeOnTheScreen();
  });
});
