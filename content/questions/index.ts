import earlyLife from '@/content/questions/early-life.json';
import educationReforms from '@/content/questions/education-reforms.json';
import legacy from '@/content/questions/legacy.json';
import publicLife from '@/content/questions/public-life.json';
import values from '@/content/questions/values.json';
import type { QuizQuestion } from '@/types/content';

export const QUESTIONS: readonly QuizQuestion[] = [
  ...earlyLife,
  ...educationReforms,
  ...legacy,
  ...publicLife,
  ...values,
];

export function findQuestion(questionId: string): QuizQuestion | undefined {
  return QUESTIONS.find((question) => question.id === questionId);
}

export function listArticleQuestions(articleId: string): QuizQuestion[] {
  return QUESTIONS.filter((question) => question.articleId === articleId);
}
