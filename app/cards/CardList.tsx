import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CardRow } from '@/app/cards/CardRow';
import { DuePanel } from '@/app/cards/DuePanel';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { IconIllustration } from '@/components/IconIllustration';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { SearchField } from '@/components/SearchField';
import { SCREEN_CONTENT, SPACING } from '@/constants/layout';
import { CARD_STRINGS } from '@/constants/strings/cards';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useDeleteCard, useStudyCards } from '@/hooks/useStudyCards';
import { useToday } from '@/hooks/useToday';
import type { CardSummary } from '@/types/studyCards';

/** Every grade refreshes the list, so it loads only as far as the user has scrolled. */
const PAGE_SIZE = 50;
const MIN_CARD_COUNT_FOR_SEARCH = 8;

export function CardList({ summary }: { summary: CardSummary }): ReactElement {
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const cards = useStudyCards(searchText, limit);
  const deleteCard = useDoubleTapGuard(useDeleteCard().mutate);
  if (!cards) return <LoadingIndicator />;

  const isSearching = searchText !== '';
  const header = (
    <View style={styles.header}>
      {/* Search results need the panel's space to show above the keyboard. */}
      {!isSearching && <DuePanel summary={summary} today={today} />}
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {CARD_STRINGS.allCards}
        </AppText>
        <AppText variant="heading" weight="semibold" color="textSecondary">
          {summary.cardCount}
        </AppText>
      </View>
      {(isSearching || summary.cardCount >= MIN_CARD_COUNT_FOR_SEARCH) && (
        <SearchField label={CARD_STRINGS.search} value={searchText} onChangeText={setSearchText} />
      )}
    </View>
  );
  const noResults = (
    <EmptyState
      illustration={<IconIllustration icon="search" />}
      title={CARD_STRINGS.noResultsTitle}
      message={CARD_STRINGS.noResultsMessage}
    />
  );

  return (
    <FlatList
      data={cards}
      renderItem={({ item }) => <CardRow card={item} today={today} onDelete={deleteCard} />}
      ListHeaderComponent={header}
      ListEmptyComponent={isSearching ? noResults : null}
      onEndReached={cards.length === limit ? () => setLimit(limit + PAGE_SIZE) : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={SCREEN_CONTENT}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.sm },
  title: { flex: 1 },
});
