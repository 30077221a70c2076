import { addSeconds } from 'date-fns/addSeconds';

import { QUESTIONS } from '@/content/questions';
import { answerQuestion } from '@/database/commands/answerQuestion';
import { reconcileStoredData } from '@/database/commands/reconcileStoredData';
import { reconcileTimedQuiz } from '@/database/commands/reconcileTimedQuiz';
import { startQuiz } from '@/database/commands/startQuiz';
import { getDailyQuizStatus } from '@/database/quizQueries';
import { createTestDatabase, TEST_NOW } from '@/test/database';
import { buildActiveQuizRow, buildAttemptRow } from '@/test/factories/quiz';

const PREVIOUS_DAY = new Date('2027-07-14T10:00:00+05:30');
const NEXT_DAY = new Date('2027-07-16T00:01:00+05:30');

let db;
beforeEach(async () => {
  db = await createTestDatabase();
});

function insertActiveQuiz(overrides) {
  return db.insertRows('activeQuizzes', [buildActiveQuizRow(overrides)]);
}

function answerCorrectly(mode, questionIndex, now) {
  const optionIndex = QUESTIONS[questionIndex].correctIndex;
  return db.runCommand(answerQuestion, { mode, questionIndex, optionIndex }, now);
}

function getDailyStatus(date) {
  return db.database.runQuery((transaction) => getDailyQuizStatus(transaction, date));
}

describe('a daily quiz', () => {
  test('keeps its answers when started again on the same day', async () => {
    await insertActiveQuiz({ mode: 'daily', correctCount: 2 });

    await db.runCommand(startQuiz, 'daily');

    expect(await getDailyStatus('2027-07-15')).toEqual({ state: 'in-progress', answeredCount: 2 });
  });

  test('is not reset by setting the clock back a day', async () => {
    await insertActiveQuiz({ mode: 'daily', correctCount: 2 });

    await db.runCommand(startQuiz, 'daily', PREVIOUS_DAY);

    expect(await getDailyStatus('2027-07-15')).toEqual({ state: 'in-progress', answeredCount: 2 });
  });

  test('left unfinished is not offered on the next day', async () => {
    await insertActiveQuiz({ mode: 'daily', correctCount: 2 });

    expect(await getDailyStatus('2027-07-16')).toEqual({ state: 'available' });
  });

  test("left unfinished is replaced by the next day's quiz", async () => {
    await insertActiveQuiz({ mode: 'daily', correctCount: 2 });

    await db.runCommand(startQuiz, 'daily', NEXT_DAY);

    expect(await db.selectRows('activeQuizzes')).toMatchObject([
      { localDate: '2027-07-16', answers: '[-1,-1,-1,-1,-1]' },
    ]);
  });

  test('has no time limit', async () => {
    await insertActiveQuiz({ mode: 'daily', correctCount: 4 });

    await answerCorrectly('daily', 4, addSeconds(TEST_NOW, 600));

    expect(await db.selectRows('quizAttempts')).toMatchObject([{ score: 5, durationSec: 600 }]);
  });

  test('finished after the clock was set back lasts 0 s', async () => {
    await insertActiveQuiz({ mode: 'daily', correctCount: 4 });

    await answerCorrectly('daily', 4, PREVIOUS_DAY);

    expect(await db.selectRows('quizAttempts')).toMatchObject([{ durationSec: 0 }]);
  });

  test('is stored once when its last answer is submitted twice', async () => {
    await insertActiveQuiz({ mode: 'daily', correctCount: 4 });

    await Promise.all([answerCorrectly('daily', 4), answerCorrectly('daily', 4)]);

    expect(await db.selectRows('quizAttempts')).toHaveLength(1);
  });

  test('stays resumable when storing its attempt fails', async () => {
    await insertActiveQuiz({ mode: 'daily', correctCount: 4 });
    db.failStatements(/INSERT INTO earnedBadges/);

    await expect(answerCorrectly('daily', 4)).rejects.toThrow('Injected failure');

    expect(await getDailyStatus('2027-07-15')).toEqual({ state: 'in-progress', answeredCount: 4 });
  });

  test('gives no second attempt when the clock is set back to a finished day', async () => {
    await db.insertRows('quizAttempts', [buildAttemptRow({ id: 'first', date: '2027-07-14' })]);

    const result = await db.runCommand(startQuiz, 'daily', PREVIOUS_DAY);

    expect(result).toEqual({ state: 'completed', attemptId: 'first' });
    expect(await db.selectRows('activeQuizzes')).toEqual([]);
  });

  test('gives no second attempt in a time zone where the finished day has not ended', async () => {
    await db.insertRows('quizAttempts', [buildAttemptRow({ date: '2027-07-15' })]);
    setTimeZone('America/Toronto');

    expect(await db.runCommand(startQuiz, 'daily', NEXT_DAY)).toMatchObject({ state: 'completed' });
  });

  test('started before midnight survives the expiry of a timed quiz after midnight', async () => {
    await insertActiveQuiz({ mode: 'daily' });
    await insertActiveQuiz({ mode: 'timed' });

    await db.runCommand(reconcileTimedQuiz, undefined, NEXT_DAY);

    expect(await db.selectRows('activeQuizzes')).toMatchObject([{ mode: 'daily' }]);
  });
});

describe('a timed quiz', () => {
  test.each([
    [119.999, 10],
    [120, 9],
  ])('with a tenth correct answer at %d s scores %i', async (seconds, expectedScore) => {
    await insertActiveQuiz({ correctCount: 9 });

    await answerCorrectly('timed', 9, addSeconds(TEST_NOW, seconds));

    expect(await db.selectRows('quizAttempts')).toMatchObject([{ score: expectedScore }]);
  });

  test('keeps its start timestamp when resumed', async () => {
    await insertActiveQuiz();

    await db.runCommand(startQuiz, 'timed', addSeconds(TEST_NOW, 60));

    expect(await db.selectRows('activeQuizzes')).toMatchObject([
      { startedAt: '2027-07-15T04:30:00.000Z' },
    ]);
  });

  test('that has expired is stored before the next one starts', async () => {
    await insertActiveQuiz({ correctCount: 3 });

    await db.runCommand(startQuiz, 'timed', NEXT_DAY);

    expect(await db.selectRows('quizAttempts')).toMatchObject([{ score: 3 }]);
    expect(await db.selectRows('activeQuizzes')).toMatchObject([{ localDate: '2027-07-16' }]);
  });
});

describe('at launch', () => {
  test('an expired timed quiz is finished at its deadline, on its start date', async () => {
    await insertActiveQuiz({ correctCount: 3 });

    await db.runCommand(reconcileStoredData, undefined, NEXT_DAY);

    expect(await db.selectRows('quizAttempts')).toMatchObject([
      { date: '2027-07-15', durationSec: 120, finishedAt: '2027-07-15T04:32:00.000Z' },
    ]);
  });

  test('an expired timed quiz earns its badge', async () => {
    await insertActiveQuiz({ correctCount: 8 });

    await db.runCommand(reconcileStoredData, undefined, NEXT_DAY);

    expect(await db.selectRows('earnedBadges')).toMatchObject([{ badgeId: 'timed-quiz-eight' }]);
  });

  test.each(['daily', 'timed'])('a %s quiz with a removed question is discarded', async (mode) => {
    await insertActiveQuiz({ mode, questionIds: [QUESTIONS[0].id, 'removed'] });

    await db.runCommand(reconcileStoredData, undefined, addSeconds(TEST_NOW, 600));

    expect(await db.selectRows('activeQuizzes')).toEqual([]);
    expect(await db.selectRows('quizAttempts')).toEqual([]);
  });
});
