import { type AliasMatch, matchAliases } from '@/domain/search/aliases';
import { createTerm } from '@/domain/search/query';
import type { Hit, SearchAlias, Term, TermSpan, WordMatch } from '@/domain/search/types';
import { findBySoundPrefix, getSoundKey, type Vocabulary } from '@/domain/search/vocabulary';
import { matchSimilarWord, matchTerm, matchWholeWord } from '@/domain/search/wordMatches';

/** Hits that count for each term of the span. */
interface SpanHits extends TermSpan {
  hits: Hit[];
}

/** In UTF-16 units: the shortest part, and the longest term, that `findSplitHits` considers. */
const MIN_SPLIT_PART_LENGTH = 3;
const MAX_SPLIT_TERM_LENGTH = 30;

function createHits(matches: readonly WordMatch[]): Hit[] {
  return matches.flatMap((match) =>
    match.word.occurrences.map((occurrence) => ({ occurrence, quality: match })),
  );
}

/** Finds `terms` as adjacent whole words. */
function findPhraseHits(vocabulary: Vocabulary, terms: readonly Term[]): Hit[] {
  const hitsByTerm = terms.map((term) => createHits(matchWholeWord(vocabulary, term)));
  const phraseStartsByTerm = hitsByTerm.map(
    (hits, offset) => new Set(hits.map(({ occurrence }) => occurrence.position - offset)),
  );
  return hitsByTerm.flatMap((hits, offset) =>
    hits.filter(({ occurrence }) =>
      phraseStartsByTerm.every((starts) => starts.has(occurrence.position - offset)),
    ),
  );
}

/** Finds one term that the text writes as two words: மதியஉணவு, மதிய உணவு. */
function findSplitHits(vocabulary: Vocabulary, { text, soundKey }: Term): Hit[] {
  if (text.length > MAX_SPLIT_TERM_LENGTH) {
    return [];
  }
  const headKeys = new Set(findBySoundPrefix(vocabulary, soundKey.slice(0, 2)).map(getSoundKey));
  const hits: Hit[] = [];
  const lastSplitIndex = text.length - MIN_SPLIT_PART_LENGTH;
  for (let index = MIN_SPLIT_PART_LENGTH; index <= lastSplitIndex; index += 1) {
    const head = createTerm(text.slice(0, index));
    if (headKeys.has(head.soundKey)) {
      hits.push(...findPhraseHits(vocabulary, [head, createTerm(text.slice(index))]));
    }
  }
  return hits;
}

/** Finds two adjacent terms that the text writes as one word: விருது நகர், விருதுநகர். */
function findJoinedHits(vocabulary: Vocabulary, terms: readonly Term[]): SpanHits[] {
  return terms.flatMap((first, start) => {
    const second = terms[start + 1];
    if (!second || first.kind === 'number' || second.kind === 'number') {
      return [];
    }
    const hits = createHits(matchTerm(vocabulary, createTerm(first.text + second.text)));
    return [{ start, end: start + 2, hits }];
  });
}

function findFallbackHits(vocabulary: Vocabulary, term: Term): Hit[] {
  // A number has no near miss: 1955 is not a way to write 1954.
  if (term.kind === 'number') {
    return [];
  }
  const splitHits = findSplitHits(vocabulary, term);
  return splitHits.length > 0 ? splitHits : createHits(matchSimilarWord(vocabulary, term));
}

/** Matches `term` itself, as far as its `alias` allows: "dam" is English, so it is not தம். */
function matchOwnWords(vocabulary: Vocabulary, term: Term, alias?: AliasMatch): WordMatch[] {
  if (!alias) {
    return matchTerm(vocabulary, term);
  }
  return alias.isComplete && term.kind === 'latin' ? [] : matchWholeWord(vocabulary, term);
}

/** Returns the hits of each of `terms`, in the same order. */
export function findHitsByTerm(
  vocabulary: Vocabulary,
  aliases: readonly SearchAlias[],
  terms: readonly Term[],
): Hit[][] {
  const aliasMatches = matchAliases(aliases, terms);
  const spans: SpanHits[] = [
    ...findJoinedHits(vocabulary, terms),
    ...aliasMatches.map(({ start, end, targets }) => ({
      start,
      end,
      hits: targets.flatMap((target) => findPhraseHits(vocabulary, target)),
    })),
  ];

  return terms.map((term, index) => {
    const coversTerm = ({ start, end }: TermSpan): boolean => start <= index && index < end;
    const alias = aliasMatches.find(coversTerm);
    const spanHits = spans.filter(coversTerm).flatMap((span) => span.hits);
    const hits = createHits(matchOwnWords(vocabulary, term, alias)).concat(spanHits);
    return hits.length > 0 || alias ? hits : findFallbackHits(vocabulary, term);
  });
}
