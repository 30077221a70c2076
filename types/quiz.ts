import { z } from 'zod';

import type { QuizQuestion } from '@/types/content';
import type { DateKey } from '@/types/date';
import { dateKeySchema, dateTimeSchema, idSchema } from '@/types/fields';

/** The entry of `answers` for a question that was not answered. */
export const UNANSWERED = -1;

export const quizAttemptSchema = z.object({
  id: idSchema,
  mode: z.enum(['daily', 'timed']),
  date: dateKeySchema,
  questionIds: z.array(idSchema),
  answers: z.array(z.int().min(UNANSWERED).max(3)),
  score: z.int().nonnegative(),
  durationSec: z.int().nonnegative(),
  finishedAt: dateTimeSchema,
});
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;
export type QuizMode = QuizAttempt['mode'];

/** An unfinished attempt, stored so that it survives the process being killed. */
export interface ActiveQuiz {
  mode: QuizMode;
  localDate: DateKey;
  questionIds: string[];
  answers: number[];
  startedAt: string;
}

export type DailyQuizStatus =
  | { state: 'available' }
  | { state: 'in-progress'; answeredCount: number }
  | { state: 'completed'; score: number; attemptId: string };

export interface QuizOverview {
  dailyStatus: DailyQuizStatus;
  activeTimedQuiz: ActiveQuiz | null;
  bestTimedScore: number;
  recentAttempts: QuizAttempt[];
}

export interface AttemptResult {
  attempt: QuizAttempt;
  /** The highest score of any attempt with the same mode. */
  bestScore: number;
}

/** A question with the index of the chosen option, or `UNANSWERED`. */
export interface QuizItem {
  question: QuizQuestion;
  answer: number;
}

export interface ResultSummary {
  score: number;
  questionCount: number;
  durationSec: number;
  /** Undefined for a practice round, which is not stored. */
  bestScore?: number;
}
