import { addSeconds } from 'date-fns/addSeconds';

import type { QuizQuestion } from '@/types/content';
import type { DateKey } from '@/types/date';
import {
  type ActiveQuiz,
  type QuizAttempt,
  type QuizItem,
  type QuizMode,
  UNANSWERED,
} from '@/types/quiz';
import { clamp } from '@/utils/number';

export const QUESTION_COUNTS: Record<QuizMode, number> = { daily: 5, timed: 10 };
export const TIME_LIMIT_SECONDS = 120;

const HIGH_RATING_RATIO = 0.8;
const MEDIUM_RATING_RATIO = 0.5;
type ScoreRating = 'perfect' | 'high' | 'medium' | 'low';

/** Returns whole seconds. The result is negative when the clock was set back past `startedAt`. */
export function getElapsedSeconds(startedAt: string, now: Date): number {
  return Math.floor((now.getTime() - Date.parse(startedAt)) / 1000);
}

export function getDurationSeconds(startedAt: string, finishedAt: Date): number {
  return Math.max(getElapsedSeconds(startedAt, finishedAt), 0);
}

export function getRemainingSeconds(elapsedSeconds: number): number {
  return clamp(TIME_LIMIT_SECONDS - elapsedSeconds, 0, TIME_LIMIT_SECONDS);
}

export function isPastDeadline(quiz: ActiveQuiz, now: Date): boolean {
  return quiz.mode === 'timed' && getElapsedSeconds(quiz.startedAt, now) >= TIME_LIMIT_SECONDS;
}

/** A daily quiz dated after `today` stays valid, so that setting the clock back cannot reset it. */
export function isStaleDailyQuiz(quiz: ActiveQuiz, today: DateKey): boolean {
  return quiz.mode === 'daily' && quiz.localDate < today;
}

export function countAnswers(answers: readonly number[]): number {
  return answers.filter((answer) => answer !== UNANSWERED).length;
}

/** Returns `answers` with `optionIndex` at `questionIndex`. An existing answer is never replaced. */
export function recordAnswer(
  answers: readonly number[],
  questionIndex: number,
  optionIndex: number,
): number[] {
  return answers.map((answer, index) =>
    index === questionIndex && answer === UNANSWERED ? optionIndex : answer,
  );
}

/** Pairs each question with its answer, omitting the ids that are not in `bank`. */
export function listQuizItems(
  { questionIds, answers }: Pick<ActiveQuiz, 'questionIds' | 'answers'>,
  bank: readonly QuizQuestion[],
): QuizItem[] {
  return questionIds.flatMap((questionId, index) => {
    const question = bank.find(({ id }) => id === questionId);
    return question ? [{ question, answer: answers[index] ?? UNANSWERED }] : [];
  });
}

export function isAnswerCorrect({ question, answer }: QuizItem): boolean {
  return answer === question.correctIndex;
}

export function calculateScore(items: readonly QuizItem[]): number {
  return items.filter(isAnswerCorrect).length;
}

/** Scores `quiz`. It ends at `now`, or at its deadline if that has passed. */
export function scoreQuiz(
  quiz: ActiveQuiz,
  bank: readonly QuizQuestion[],
  now: Date,
): Omit<QuizAttempt, 'id'> {
  const { mode, localDate, questionIds, answers, startedAt } = quiz;
  const finishedAt = isPastDeadline(quiz, now) ? addSeconds(startedAt, TIME_LIMIT_SECONDS) : now;
  return {
    mode,
    date: localDate,
    questionIds,
    answers,
    score: calculateScore(listQuizItems(quiz, bank)),
    durationSec: getDurationSeconds(startedAt, finishedAt),
    finishedAt: finishedAt.toISOString(),
  };
}

export function getScoreRating(score: number, questionCount: number): ScoreRating {
  if (score >= questionCount) return 'perfect';
  if (score / questionCount >= HIGH_RATING_RATIO) return 'high';
  return score / questionCount >= MEDIUM_RATING_RATIO ? 'medium' : 'low';
}
