import { hasLatinLetter } from '@/domain/search/phonemes';
import { parseQuery } from '@/domain/search/query';
import type { SearchAlias, Term, TermSpan } from '@/domain/search/types';

export interface AliasMatch extends TermSpan {
  /** False while the alias is still being typed. */
  isComplete: boolean;
  targets: Term[][];
}

const MAX_ALIAS_WORD_COUNT = 3;
/** In UTF-16 units. A shorter prefix is more likely the start of a Tamil word. */
const MIN_PREFIX_LENGTH = 4;

function matchSpan(
  aliases: readonly SearchAlias[],
  terms: readonly Term[],
  start: number,
  end: number,
): AliasMatch | null {
  const phrase = terms
    .slice(start, end)
    .map(({ text }) => text)
    .join(' ');
  const singular = phrase.replace(/ies$/, 'y').replace(/s$/, '');
  const completeAliases = aliases.filter(
    (alias) => alias.terms.includes(phrase) || alias.terms.includes(singular),
  );
  const isComplete = completeAliases.length > 0;
  const mayBePrefix =
    end === terms.length && phrase.length >= MIN_PREFIX_LENGTH && hasLatinLetter(phrase);
  const matches =
    !isComplete && mayBePrefix
      ? aliases.filter((alias) => alias.terms.some((term) => term.startsWith(phrase)))
      : completeAliases;
  const targets = matches.flatMap((alias) => alias.targets).map(parseQuery);
  return targets.length > 0 ? { start, end, isComplete, targets } : null;
}

/** Finds the aliases in `terms` from left to right, preferring the longest. None overlap. */
export function matchAliases(
  aliases: readonly SearchAlias[],
  terms: readonly Term[],
): AliasMatch[] {
  const matches: AliasMatch[] = [];
  let start = 0;
  while (start < terms.length) {
    let match: AliasMatch | null = null;
    const maxEnd = Math.min(start + MAX_ALIAS_WORD_COUNT, terms.length);
    for (let end = maxEnd; end > start && !match; end -= 1) {
      match = matchSpan(aliases, terms, start, end);
    }
    if (match) {
      matches.push(match);
    }
    start = match?.end ?? start + 1;
  }
  return matches;
}
