import { findLemmas } from '@/domain/search/lemmas';
import { transcribeToken } from '@/domain/search/phonemes';
import { createSoundKey } from '@/domain/search/sounds';
import { normalizeToken, tokenizeText } from '@/domain/search/tokenize';
import type { Occurrence, SearchableArticle, Word } from '@/domain/search/types';
import { addToGroup, groupBy } from '@/utils/groupBy';

type WordGroups = ReadonlyMap<string, readonly Word[]>;

/** The words of the text, grouped by how they begin so that a term analyses one group only. */
export interface Vocabulary {
  wordsByPhonemes: WordGroups;
  wordsBySound: WordGroups;
  /** The words with the doubled consonant that joins the parts of a compound. */
  compoundCandidates: readonly Word[];
}

const GROUP_KEY_LENGTH = 2;
/** The number of leading phonemes that determine the first `GROUP_KEY_LENGTH` sounds. */
const SOUND_CONTEXT_LENGTH = 4;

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

/** Computes one sound key for each distinct beginning, which is far cheaper than one a word. */
function groupBySound(words: readonly Word[]): WordGroups {
  const groups = new Map<string, Word[]>();
  const wordsByStart = groupBy(words, ({ phonemes }) => phonemes.slice(0, SOUND_CONTEXT_LENGTH));
  wordsByStart.forEach((startWords, start) => {
    const groupKey = createSoundKey(start).slice(0, GROUP_KEY_LENGTH);
    startWords.forEach((word) => addToGroup(groups, groupKey, word));
  });
  return groups;
}

export function createVocabulary(articles: readonly SearchableArticle[]): Vocabulary {
  const words = Array.from(groupOccurrencesByToken(articles), ([token, occurrences]) => ({
    phonemes: transcribeToken(normalizeToken(token)),
    occurrences,
  }));
  return {
    wordsByPhonemes: groupBy(words, ({ phonemes }) => phonemes.slice(0, GROUP_KEY_LENGTH)),
    wordsBySound: groupBySound(words),
    compoundCandidates: words.filter(({ phonemes }) =>
      /(kk|cc|tt|pp|^[ai](vv|mm|nn)).{3}/.test(phonemes),
    ),
  };
}

function getGroupWords(groups: WordGroups, prefix: string): readonly Word[] {
  if (prefix.length >= GROUP_KEY_LENGTH) {
    return groups.get(prefix.slice(0, GROUP_KEY_LENGTH)) ?? [];
  }
  return [...groups.keys()]
    .filter((groupKey) => groupKey.startsWith(prefix))
    .flatMap((groupKey) => groups.get(groupKey) ?? []);
}

export function findByInitialSound(vocabulary: Vocabulary, sound: string): readonly Word[] {
  return getGroupWords(vocabulary.wordsBySound, sound);
}

export function findByPhonemePrefix(vocabulary: Vocabulary, prefix: string): Word[] {
  return getGroupWords(vocabulary.wordsByPhonemes, prefix).filter((word) =>
    word.phonemes.startsWith(prefix),
  );
}

export function findBySoundPrefix(vocabulary: Vocabulary, prefix: string): Word[] {
  return getGroupWords(vocabulary.wordsBySound, prefix).filter((word) =>
    getSoundKey(word).startsWith(prefix),
  );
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
