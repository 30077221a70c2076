import { addToGroup, groupBy } from '@/domain/search/groups';
import { findLemmas } from '@/domain/search/lemmas';
import { transcribeToken } from '@/domain/search/phonemes';
import { createSoundKey } from '@/domain/search/sounds';
import { normalizeToken, tokenizeText } from '@/domain/search/tokenize';
import type { Occurrence, SearchableArticle, Word } from '@/domain/search/types';

export interface Vocabulary {
  /** The words with the doubled consonant that joins the parts of a compound. */
  compoundCandidates: readonly Word[];
  /** Every word, by the start of their sound key, so that a term analyses one group only. */
  groups: ReadonlyMap<string, readonly Word[]>;
}

/** Inflection never changes the first two sounds of a word. */
const GROUP_KEY_LENGTH = 2;
/** The number of leading phonemes that determine a group key. */
const GROUP_PHONEME_COUNT = 4;

function groupOccurrencesByToken(
  articles: readonly SearchableArticle[],
): Map<string, Occurrence[]> {
  const occurrencesByToken = new Map<string, Occurrence[]>();
  let position = 0;

  function addPassage(articleId: string, paragraphIndex: number | null, passage: string): void {
    for (const { text, start, end } of tokenizeText(passage)) {
      addToGroup(occurrencesByToken, text, { articleId, paragraphIndex, position, start, end });
      position += 1;
    }
    // The gap keeps a phrase from spanning two passages.
    position += 1;
  }

  for (const { id, titleTa, bodyTa } of articles) {
    addPassage(id, null, titleTa);
    bodyTa.forEach((paragraph, paragraphIndex) => addPassage(id, paragraphIndex, paragraph));
  }
  return occurrencesByToken;
}

export function createVocabulary(articles: readonly SearchableArticle[]): Vocabulary {
  const words = Array.from(groupOccurrencesByToken(articles), ([token, occurrences]) => ({
    phonemes: transcribeToken(normalizeToken(token)),
    occurrences,
  }));
  const wordsByStart = groupBy(words, ({ phonemes }) => phonemes.slice(0, GROUP_PHONEME_COUNT));
  const groups = new Map<string, Word[]>();
  wordsByStart.forEach((startWords, start) => {
    const groupKey = createSoundKey(start).slice(0, GROUP_KEY_LENGTH);
    startWords.forEach((word) => addToGroup(groups, groupKey, word));
  });
  const compoundCandidates = words.filter(({ phonemes }) => /(kk|cc|tt|pp).{3}/.test(phonemes));
  return { compoundCandidates, groups };
}

/** Returns the words whose first two sounds agree with `soundKey`, which may be shorter. */
export function getCandidates({ groups }: Vocabulary, soundKey: string): readonly Word[] {
  if (soundKey.length >= GROUP_KEY_LENGTH) {
    return groups.get(soundKey.slice(0, GROUP_KEY_LENGTH)) ?? [];
  }
  return [...groups].flatMap(([groupKey, words]) => (groupKey.startsWith(soundKey) ? words : []));
}

export function getSoundKey(word: Word): string {
  return (word.soundKey ??= createSoundKey(word.phonemes));
}

export function getLemmas(word: Word): string[] {
  return (word.lemmas ??= findLemmas(word.phonemes));
}

/** Returns the sound key of each of `getLemmas(word)`, in the same order. */
export function getLemmaSoundKeys(word: Word): string[] {
  return (word.lemmaSoundKeys ??= getLemmas(word).map(createSoundKey));
}
