import type { SavedQuote, ShareCard } from '@/types/quotes';

export function buildSavedQuote(overrides: Partial<SavedQuote> = {}): SavedQuote {
  return {
    id: 'quote-1',
    textTa: 'மதிய உணவு',
    articleId: 'midday-meals',
    createdAt: '2027-07-10T04:30:00.000Z',
    ...overrides,
  };
}

export function buildShareCard(overrides: Partial<ShareCard> = {}): ShareCard {
  return {
    id: 'share-card-1',
    quoteId: 'quote-1',
    background: 0,
    fontSize: 24,
    align: 'center',
    imagePath: 'kalvikkan-card-2027-07-11-100000.png',
    createdAt: '2027-07-11T04:30:00.000Z',
    ...overrides,
  };
}
