import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AnnotationRouteParams } from '@/types/navigation/annotations';
import type { BackupRouteParams } from '@/types/navigation/backup';
import type { CardRouteParams } from '@/types/navigation/cards';
import type { QuizRouteParams } from '@/types/navigation/quiz';
import type { QuoteRouteParams } from '@/types/navigation/quotes';
import type { SettingsRouteParams } from '@/types/navigation/settings';
import type { TextRange } from '@/types/text';

export type TabParams = { Home: undefined; Library: undefined };

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Without `paragraphIndex` it resumes at the stored position. `matchRanges` lie in that paragraph. */
  Reader: { articleId: string; paragraphIndex?: number; matchRanges?: TextRange[] };
  Timeline: undefined;
  Achievements: undefined;
  Reports: undefined;
} & AnnotationRouteParams &
  BackupRouteParams &
  CardRouteParams &
  QuizRouteParams &
  QuoteRouteParams &
  SettingsRouteParams;

export type RouteName = keyof RootStackParams;
export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RootStackParams, Name>;

export type RouteDefinition = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<RouteProps<Name>>;
    /** Slides the screen in from the bottom. */
    isModal?: boolean;
  };
}[RouteName];

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParams {}
  }
}
