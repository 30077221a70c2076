import type { ReactElement } from 'react';

import { CardList } from '@/app/cards/CardList';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { IconIllustration } from '@/components/IconIllustration';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { CARD_STRINGS } from '@/constants/strings/cards';
import { COMMON_STRINGS, FEATURE_NAMES } from '@/constants/strings/common';
import { useOpenLibrary } from '@/hooks/useOpenLibrary';
import { useCardSummary } from '@/hooks/useStudyCards';
import type { RouteProps } from '@/types/navigation';

export function CardsScreen({ navigation }: RouteProps<'Cards'>): ReactElement {
  const summary = useCardSummary();
  const openLibrary = useOpenLibrary();
  const newCardAction = {
    icon: 'add',
    label: CARD_STRINGS.newCard,
    onPress: () => navigation.navigate('CardEditor'),
  } as const;

  if (summary?.cardCount === 0) {
    return (
      <Screen title={FEATURE_NAMES.cards}>
        <ScreenScrollView>
          <EmptyState
            illustration={<IconIllustration icon="albums-outline" />}
            title={CARD_STRINGS.emptyTitle}
            message={CARD_STRINGS.emptyMessage}
            action={newCardAction}
          >
            <Button variant="text" label={COMMON_STRINGS.goToLibrary} onPress={openLibrary} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen
      title={FEATURE_NAMES.cards}
      headerActions={<IconButton {...newCardAction} color="primary" size={28} />}
    >
      {summary ? <CardList summary={summary} /> : <LoadingIndicator />}
    </Screen>
  );
}
