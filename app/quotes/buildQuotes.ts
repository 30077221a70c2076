import { QUOTE_STRINGS } from '@/constants/strings/quotes';
import { findArticle } from '@/content/articles';
import { BUNDLED_QUOTES } from '@/content/quotes';
import { SUBJECT } from '@/content/subject';
import type { BundledQuote } from '@/types/content';
import type { Quote, SavedQuote } from '@/types/quotes';

/** Returns `savedQuotes` followed by the bundled quotes. */
export function buildQuotes(savedQuotes: readonly SavedQuote[]): Quote[] {
  return [...savedQuotes.map(convertSavedQuote), ...BUNDLED_QUOTES.map(convertBundledQuote)];
}

/** A passage is credited to its article, so that it never passes as the subject's words. */
function convertSavedQuote({ id, textTa, articleId }: SavedQuote): Quote {
  const article = findArticle(articleId);
  const creditTa = article
    ? QUOTE_STRINGS.formatArticleCredit(article.titleTa)
    : QUOTE_STRINGS.savedPassage;
  return { id, kind: 'saved', textTa, creditTa, contextTa: null, articleId };
}

function convertBundledQuote(quote: BundledQuote): Quote {
  return { ...quote, kind: quote.speakerTa === SUBJECT.nameTa ? 'subject' : 'other' };
}
