import type { QuizMode } from '@/types/quiz';

export type QuizRouteParams = {
  QuizHub: undefined;
  /** Starts or resumes the quiz. A completed daily quiz opens its result instead. */
  Quiz: { mode: QuizMode };
  QuizResult: { attemptId: string };
  PracticeQuiz: { articleId: string };
};
