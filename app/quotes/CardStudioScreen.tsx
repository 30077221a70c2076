import type { ReactElement } from 'react';

import { buildQuotes } from '@/app/quotes/buildQuotes';
import { CardStudio } from '@/app/quotes/CardStudio';
import { PassageTooLong } from '@/app/quotes/PassageTooLong';
import { PendingScreen } from '@/components/PendingScreen';
import { CARD_STUDIO_STRINGS } from '@/constants/strings/quotes';
import { useSavedQuote } from '@/hooks/useSavedQuotes';
import { useLatestCardStyle } from '@/hooks/useShareCards';
import type { RouteProps } from '@/types/navigation';
import { passageTextSchema } from '@/types/quotes';

export function CardStudioScreen({ route }: RouteProps<'CardStudio'>): ReactElement {
  const { quoteId } = route.params;
  const savedQuote = useSavedQuote(quoteId);
  const latestStyle = useLatestCardStyle(quoteId);
  if (savedQuote === undefined || latestStyle === undefined) {
    return <PendingScreen title={CARD_STUDIO_STRINGS.title} />;
  }

  const quote = buildQuotes(savedQuote ? [savedQuote] : []).find(({ id }) => id === quoteId);
  if (!quote) throw new Error(`No bundled or saved quote has the id ${quoteId}`);
  // A restored backup can hold a passage of any length.
  if (!passageTextSchema.safeParse(quote.textTa).success) return <PassageTooLong />;
  return <CardStudio key={quoteId} quote={quote} initialStyle={latestStyle ?? {}} />;
}
