import { PracticeQuizScreen } from '@/app/quiz/PracticeQuizScreen';
import { QuizHubScreen } from '@/app/quiz/QuizHubScreen';
import { QuizResultScreen } from '@/app/quiz/QuizResultScreen';
import { QuizScreen } from '@/app/quiz/QuizScreen';
import type { RouteDefinition } from '@/types/navigation';

export const QUIZ_ROUTES: RouteDefinition[] = [
  { name: 'QuizHub', component: QuizHubScreen },
  { name: 'Quiz', component: QuizScreen, isModal: true },
  { name: 'QuizResult', component: QuizResultScreen },
  { name: 'PracticeQuiz', component: PracticeQuizScreen, isModal: true },
];
