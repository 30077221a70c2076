import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AchievementsScreen } from '@/app/achievements/AchievementsScreen';
import { AnnotationsScreen } from '@/app/annotations/AnnotationsScreen';
import { NoteEditorScreen } from '@/app/annotations/NoteEditorScreen';
import { BackupScreen } from '@/app/backup/BackupScreen';
import { RestoreScreen } from '@/app/backup/RestoreScreen';
import { CardEditorScreen } from '@/app/cards/CardEditorScreen';
import { CardReviewScreen } from '@/app/cards/CardReviewScreen';
import { CardsScreen } from '@/app/cards/CardsScreen';
import { CollectionDetailScreen } from '@/app/collections/CollectionDetailScreen';
import { CollectionEditorScreen } from '@/app/collections/CollectionEditorScreen';
import { CollectionPickerScreen } from '@/app/collections/CollectionPickerScreen';
import { CollectionsScreen } from '@/app/collections/CollectionsScreen';
import { MainTabs } from '@/app/navigation/MainTabs';
import { PracticeQuizScreen } from '@/app/quiz/PracticeQuizScreen';
import { QuizHubScreen } from '@/app/quiz/QuizHubScreen';
import { QuizResultScreen } from '@/app/quiz/QuizResultScreen';
import { QuizScreen } from '@/app/quiz/QuizScreen';
import { CardStudioScreen } from '@/app/quotes/CardStudioScreen';
import { QuotesScreen } from '@/app/quotes/QuotesScreen';
import { ReaderScreen } from '@/app/reader/ReaderScreen';
import { ReportsScreen } from '@/app/reports/ReportsScreen';
import { AboutScreen } from '@/app/settings/about/AboutScreen';
import { LicenceScreen } from '@/app/settings/about/LicenceScreen';
import { SourcesScreen } from '@/app/settings/about/SourcesScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { VoiceSettingsScreen } from '@/app/settings/voice/VoiceSettingsScreen';
import { RecoveryBoundary } from '@/app/startup/RecoveryBoundary';
import { TimelineScreen } from '@/app/timeline/TimelineScreen';
import { useTheme } from '@/context/ThemeContext';
import type { RootStackParams } from '@/types/navigation';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootStack(): ReactElement {
  const { isMotionReduced } = useTheme();
  // A native modal presentation would cover the toast on iOS, so modals differ only in animation.
  const modalOptions = { animation: isMotionReduced ? 'none' : 'slide_from_bottom' } as const;

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      screenLayout={({ route, navigation, children }) => (
        <RecoveryBoundary onGoBack={route.name === 'Tabs' ? undefined : navigation.goBack}>
          {children}
        </RecoveryBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Achievements" component={AchievementsScreen} />
      <Stack.Screen name="Annotations" component={AnnotationsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="CardStudio" component={CardStudioScreen} />
      <Stack.Screen name="Cards" component={CardsScreen} />
      <Stack.Screen name="CollectionDetail" component={CollectionDetailScreen} />
      <Stack.Screen name="Collections" component={CollectionsScreen} />
      <Stack.Screen name="Licence" component={LicenceScreen} />
      <Stack.Screen name="QuizHub" component={QuizHubScreen} />
      <Stack.Screen name="QuizResult" component={QuizResultScreen} />
      <Stack.Screen name="Quotes" component={QuotesScreen} />
      <Stack.Screen name="Reader" component={ReaderScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
      <Stack.Screen name="Timeline" component={TimelineScreen} />
      <Stack.Screen name="VoiceSettings" component={VoiceSettingsScreen} />
      <Stack.Group screenOptions={modalOptions}>
        <Stack.Screen name="CardEditor" component={CardEditorScreen} />
        <Stack.Screen name="CardReview" component={CardReviewScreen} />
        <Stack.Screen name="CollectionEditor" component={CollectionEditorScreen} />
        <Stack.Screen name="CollectionPicker" component={CollectionPickerScreen} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen name="PracticeQuiz" component={PracticeQuizScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
