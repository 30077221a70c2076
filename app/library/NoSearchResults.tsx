import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SPACING } from '@/constants/layout';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import { SEARCH_SUGGESTIONS } from '@/content/search';

interface NoSearchResultsProps {
  onSelectSuggestion: (suggestion: string) => void;
}

/** The illustration is a small tile, which leaves room for the suggestions above the keyboard. */
export function NoSearchResults({ onSelectSuggestion }: NoSearchResultsProps): ReactElement {
  function selectSuggestion(suggestion: string): void {
    Keyboard.dismiss();
    onSelectSuggestion(suggestion);
  }

  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      <EmptyState
        illustration={<IconTile name="search" size={56} />}
        title={LIBRARY_STRINGS.noResultsTitle}
        message={LIBRARY_STRINGS.noResultsMessage}
      >
        <View style={styles.suggestions}>
          {SEARCH_SUGGESTIONS.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </View>
        <AppText variant="caption" color="textSecondary" align="center">
          {LIBRARY_STRINGS.latinLettersHint}
        </AppText>
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
