import type { QuizMode } from '@/types/quiz';

export type QuizRouteParams = {
  QuizHub: undefined;
  Quiz: { mode: QuizMode };
  PracticeQuiz: { articleId: string };
};
