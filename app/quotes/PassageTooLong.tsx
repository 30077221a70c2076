import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconIllustration } from '@/components/IconIllustration';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { CARD_STUDIO_STRINGS, QUOTE_STRINGS } from '@/constants/strings/quotes';
import { useOpenLibrary } from '@/hooks/useOpenLibrary';
import { MAX_PASSAGE_LETTERS } from '@/types/quotes';

/** Replaces the studio for a passage that cannot be drawn whole at a legible size. */
export function PassageTooLong(): ReactElement {
  const openLibrary = useOpenLibrary();
  return (
    <Screen title={CARD_STUDIO_STRINGS.title}>
      <ScreenScrollView>
        <EmptyState
          illustration={<IconIllustration icon="cut-outline" />}
          title={CARD_STUDIO_STRINGS.tooLongTitle}
          message={QUOTE_STRINGS.formatPassageTooLong(MAX_PASSAGE_LETTERS)}
          action={{ label: COMMON_STRINGS.goToLibrary, onPress: openLibrary }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
