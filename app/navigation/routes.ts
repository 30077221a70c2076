import { ACHIEVEMENT_ROUTES } from '@/app/achievements/routes';
import { ANNOTATION_ROUTES } from '@/app/annotations/routes';
import { BACKUP_ROUTES } from '@/app/backup/routes';
import { CARD_ROUTES } from '@/app/cards/routes';
import { COLLECTION_ROUTES } from '@/app/collections/routes';
import { QUIZ_ROUTES } from '@/app/quiz/routes';
import { QUOTE_ROUTES } from '@/app/quotes/routes';
import { REPORT_ROUTES } from '@/app/reports/routes';
import { SETTINGS_ROUTES } from '@/app/settings/routes';
import { TIMELINE_ROUTES } from '@/app/timeline/routes';
import { ReaderScreen } from '@/app/reader/ReaderScreen';
import type { RouteDefinition } from '@/types/navigation';

export const ROUTES: RouteDefinition[] = [
  { name: 'Reader', component: ReaderScreen },
  ...ACHIEVEMENT_ROUTES,
  ...ANNOTATION_ROUTES,
  ...BACKUP_ROUTES,
  ...CARD_ROUTES,
  ...COLLECTION_ROUTES,
  ...QUIZ_ROUTES,
  ...QUOTE_ROUTES,
  ...REPORT_ROUTES,
  ...SETTINGS_ROUTES,
  ...TIMELINE_ROUTES,
];
