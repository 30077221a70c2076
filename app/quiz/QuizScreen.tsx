import { type ReactElement, useEffect } from 'react';

import { StoredQuiz } from '@/app/quiz/StoredQuiz';
import { EmptyState } from '@/components/EmptyState';
import { IconIllustration } from '@/components/IconIllustration';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { useStartQuiz } from '@/hooks/useQuizzes';
import type { RouteProps } from '@/types/navigation';
import { useAnnouncement } from '@/utils/useAnnouncement';

export function QuizScreen({ route, navigation }: RouteProps<'Quiz'>): ReactElement {
  const { mode } = route.params;
  const { mutate: startQuiz, data: startResult, isError } = useStartQuiz();
  useAnnouncement(isError ? QUIZ_STRINGS.startFailedTitle : undefined);

  useEffect(() => startQuiz(mode), [startQuiz, mode]);

  useEffect(() => {
    if (startResult?.state !== 'completed') return;
    navigation.replace('QuizResult', { attemptId: startResult.attemptId });
  }, [startResult, navigation]);

  if (startResult?.state === 'in-progress') return <StoredQuiz mode={mode} />;
  return (
    <Screen isModal title={QUIZ_STRINGS.modeNames[mode]}>
      {isError ? (
        <ScreenScrollView>
          <EmptyState
            illustration={<IconIllustration icon="alert-circle-outline" tone="error" />}
            title={QUIZ_STRINGS.startFailedTitle}
            message={QUIZ_STRINGS.startFailedMessage}
            action={{
              icon: 'refresh',
              label: COMMON_STRINGS.retry,
              onPress: () => startQuiz(mode),
            }}
          />
        </ScreenScrollView>
      ) : (
        <LoadingIndicator />
      )}
    </Screen>
  );
}
