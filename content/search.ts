import search from '@/content/search.json';

/** Terms that the no-results state offers. */
export const SEARCH_SUGGESTIONS: readonly string[] = search.suggestionsTa;

/** English words and Tamil synonyms, with the words that the articles use for them. */
export const SEARCH_ALIASES: readonly { terms: string[]; targets: string[] }[] = search.aliases;
