import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { NoteTarget } from '@/types/annotations';
import type { CollectionItemReference } from '@/types/collections';
import type { QuizMode } from '@/types/quiz';
import type { SentenceSelection } from '@/types/studyCards';
import type { TextRange } from '@/types/text';

export type TabParams = { Home: undefined; Library: undefined };

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Without `paragraphIndex` it resumes at the stored position. `matchRanges` lie in that paragraph. */
  Reader: { articleId: string; paragraphIndex?: number; matchRanges?: TextRange[] };
  Timeline: undefined;
  Achievements: undefined;
  Reports: undefined;
  Annotations: { articleId?: string } | undefined;
  NoteEditor: NoteTarget;
  Collections: undefined;
  CollectionDetail: { collectionId: string };
  CollectionEditor: { collectionId?: string; firstItem?: CollectionItemReference } | undefined;
  CollectionPicker: CollectionItemReference;
  Cards: undefined;
  CardReview: undefined;
  /** Edits a stored card, prefills a new one from a Reader selection, or starts blank. */
  CardEditor: { cardId: string } | SentenceSelection | undefined;
  QuizHub: undefined;
  /** Starts or resumes the quiz. A completed daily quiz opens its result instead. */
  Quiz: { mode: QuizMode };
  QuizResult: { attemptId: string };
  PracticeQuiz: { articleId: string };
  Quotes: undefined;
  CardStudio: { quoteId: string };
  Settings: undefined;
  VoiceSettings: undefined;
  About: undefined;
  Sources: undefined;
  Licence: { licenceId: 'font' | 'icons' };
  Backup: undefined;
  Restore: undefined;
};

export type RouteName = keyof RootStackParams;
export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParams {}
  }
}
