import { isAbbreviation } from '@/domain/abbreviations';
import type { TextRange } from '@/types/text';
import { splitWords } from '@/utils/text';

/** Captures a word's final stops, then any closing quotes and brackets. */
const TERMINATOR = /([.?!…]+)(['"’”»)\]]*)$/;
const ELLIPSIS = /^(\.{2,}|…\.?)$/;
const LIST_NUMBER = /^\d{1,2}\.$/;

/** என்று, என்றார், என்பது and the other forms that continue a sentence after a quotation. */
const QUOTATIVE = /^(என்ற(?!ாலும்|ைக்கு|ென்று)|என்ப|என்கி|என்னும்|எனும்|எனப்ப|எனவும்|என(,|[கசதப]்)?$)/;

/** The common endings of a finite verb, before an ellipsis. */
const FINITE_VERB_ENDING = /(ார்|ான்|ாள்|னர்|ர்கள்|ேன்|ோம்|[தடறயனளா]து|[தடற]ன|ல்லை)[.…]/;

/** Words that never continue a name or a unit, so an abbreviation before one ends its sentence. */
const SENTENCE_OPENER = /^(அவர்|இவர்|அது|இது|அவை|இவை|ஆனால்|எனவே|ஆகவே|அதனால்|இதனால்|எனினும்),?$/;

/** `previousWord` is '' if `word` is the first of its sentence. */
function isSentenceEnd(word: string, previousWord: string, nextWord: string): boolean {
  const [, stops, closers] = TERMINATOR.exec(word) ?? [];
  if (!stops) return false;

  const isPlainStop = stops === '.' && !closers;
  if (!isPlainStop && QUOTATIVE.test(nextWord)) return false;
  if (ELLIPSIS.test(stops)) return Boolean(closers) || FINITE_VERB_ENDING.test(word);
  if (stops !== '.') return true;
  if (!previousWord && LIST_NUMBER.test(word)) return false;
  return !isAbbreviation(word, previousWord, nextWord) || SENTENCE_OPENER.test(nextWord);
}

/** Splits Tamil prose into sentences. Every word of `text` is in exactly one of the ranges. */
export function splitSentences(text: string): TextRange[] {
  const wordRanges = splitWords(text);
  const words = wordRanges.map(({ start, end }) => text.slice(start, end).normalize('NFC'));
  const sentences: TextRange[] = [];
  let sentenceStart: number | undefined;

  wordRanges.forEach(({ start, end }, index) => {
    const [word = '', nextWord] = words.slice(index, index + 2);
    const previousWord = sentenceStart === undefined ? '' : (words[index - 1] ?? '');
    sentenceStart ??= start;
    if (nextWord === undefined || isSentenceEnd(word, previousWord, nextWord)) {
      sentences.push({ start: sentenceStart, end });
      sentenceStart = undefined;
    }
  });
  return sentences;
}
