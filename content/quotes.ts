import quotes from '@/content/quotes.json';
import type { BundledQuote } from '@/types/content';

export const BUNDLED_QUOTES: readonly BundledQuote[] = quotes;
