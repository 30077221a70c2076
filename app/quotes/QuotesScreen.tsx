import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { buildQuotes } from '@/app/quotes/buildQuotes';
import { DeleteQuoteDialog } from '@/app/quotes/DeleteQuoteDialog';
import { QuoteListItem } from '@/app/quotes/QuoteListItem';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { IconCaption } from '@/components/IconCaption';
import { IconIllustration } from '@/components/IconIllustration';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { Screen } from '@/components/Screen';
import { SCREEN_CONTENT, SPACING } from '@/constants/layout';
import { COMMON_STRINGS, FEATURE_NAMES } from '@/constants/strings/common';
import { QUOTE_STRINGS } from '@/constants/strings/quotes';
import { SUBJECT } from '@/content/subject';
import { useOpenLibrary } from '@/hooks/useOpenLibrary';
import { useSavedQuotes } from '@/hooks/useSavedQuotes';
import type { Quote } from '@/types/quotes';

type QuoteFilter = 'all' | Quote['kind'];

const FILTER_OPTIONS: { value: QuoteFilter; label: string }[] = [
  { value: 'all', label: QUOTE_STRINGS.filterAll },
  { value: 'subject', label: SUBJECT.nameTa },
  { value: 'other', label: QUOTE_STRINGS.filterOthers },
  { value: 'saved', label: QUOTE_STRINGS.filterSaved },
];

export function QuotesScreen(): ReactElement {
  const savedQuotes = useSavedQuotes();
  const [filter, setFilter] = useState<QuoteFilter>('all');
  const [quoteIdToDelete, setQuoteIdToDelete] = useState<string | null>(null);
  const quotes = useMemo(() => savedQuotes && buildQuotes(savedQuotes), [savedQuotes]);

  return (
    <Screen title={FEATURE_NAMES.quotes}>
      <View style={styles.filters}>
        <ChipGroup
          label={QUOTE_STRINGS.filter}
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {quotes ? (
        <FlatList
          // Each filter starts at the top of its list.
          key={filter}
          data={filter === 'all' ? quotes : quotes.filter((quote) => quote.kind === filter)}
          contentContainerStyle={styles.list}
          ListHeaderComponent={filter === 'saved' ? null : ParaphraseNotice}
          ListEmptyComponent={NoSavedQuotes}
          renderItem={({ item }) => <QuoteListItem quote={item} onDelete={setQuoteIdToDelete} />}
        />
      ) : (
        <LoadingIndicator />
      )}
      {quoteIdToDelete !== null && (
        <DeleteQuoteDialog quoteId={quoteIdToDelete} onClose={() => setQuoteIdToDelete(null)} />
      )}
    </Screen>
  );
}

function ParaphraseNotice(): ReactElement {
  return <IconCaption icon="information-circle-outline" text={QUOTE_STRINGS.paraphraseNotice} />;
}

function NoSavedQuotes(): ReactElement {
  const openLibrary = useOpenLibrary();
  return (
    <EmptyState
      illustration={<IconIllustration icon="image-outline" />}
      title={QUOTE_STRINGS.emptyTitle}
      message={QUOTE_STRINGS.emptyMessage}
      action={{ label: COMMON_STRINGS.goToLibrary, onPress: openLibrary }}
    />
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: SPACING.xs },
  list: { ...SCREEN_CONTENT, paddingTop: SPACING.xs },
});
