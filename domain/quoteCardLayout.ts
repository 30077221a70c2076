// Lengths and font sizes are in card units: a card is CARD_SIZE units square on every screen.

import { clamp } from '@/utils/number';

export const CARD_SIZE = 360;
export const MIN_CARD_FONT_SIZE = 12;
export const MAX_CARD_FONT_SIZE = 40;
export const LINE_HEIGHT_RATIO = 1.5;

/** The area that every background leaves free for the quote and its credit. */
export const TEXT_AREA = { width: 296, height: 220 } as const;
/** The part of the text area's height that the credit and the rule above it take. */
export const CREDIT_HEIGHT = 38;

const MAX_CREDIT_FONT_SIZE = 14;
const MAX_QUOTE_HEIGHT = TEXT_AREA.height - CREDIT_HEIGHT;
/** Leaves 3 % free, because Android rounds a font size up to whole pixels. */
const MAX_LINE_WIDTH = TEXT_AREA.width * 0.97;
/** Text at the largest size that fits looks crowded, so the default is this fraction of it. */
const DEFAULT_FONT_SIZE_RATIO = 0.9;
const BALANCE_STEP_EM = 0.25;

export interface MeasuredWord {
  text: string;
  /** The width with a trailing space, as a multiple of the font size. */
  widthEm: number;
}

export interface CardTextMetrics {
  words: MeasuredWord[];
  creditWidthEm: number;
}

export interface CardTextLayout {
  lines: string[];
  fontSize: number;
  /** The largest font size at which this text fits. */
  maxFontSize: number;
  creditFontSize: number;
}

/**
 * Lays the text out at `requestedFontSize`, or at the nearest size at which it fits with every word
 * whole. Returns null if it does not fit at MIN_CARD_FONT_SIZE.
 */
export function layOutCardText(
  { words, creditWidthEm }: CardTextMetrics,
  requestedFontSize?: number,
): CardTextLayout | null {
  const maxFontSize = findMaxFontSize(words);
  if (maxFontSize === null) return null;

  const defaultFontSize = Math.round(maxFontSize * DEFAULT_FONT_SIZE_RATIO);
  const fontSize = clamp(requestedFontSize ?? defaultFontSize, MIN_CARD_FONT_SIZE, maxFontSize);
  const fittedCreditFontSize = Math.floor(MAX_LINE_WIDTH / creditWidthEm);
  return {
    lines: wrapWordsEvenly(words, MAX_LINE_WIDTH / fontSize),
    fontSize,
    maxFontSize,
    creditFontSize: Math.min(MAX_CREDIT_FONT_SIZE, fontSize - 1, fittedCreditFontSize),
  };
}

function findMaxFontSize(words: readonly MeasuredWord[]): number | null {
  for (let fontSize = MAX_CARD_FONT_SIZE; fontSize >= MIN_CARD_FONT_SIZE; fontSize--) {
    const maxLineCount = Math.floor(MAX_QUOTE_HEIGHT / (fontSize * LINE_HEIGHT_RATIO));
    if (canWrapWords(words, MAX_LINE_WIDTH / fontSize, maxLineCount)) return fontSize;
  }
  return null;
}

function canWrapWords(
  words: readonly MeasuredWord[],
  maxWidthEm: number,
  maxLineCount: number,
): boolean {
  return (
    words.every((word) => word.widthEm <= maxWidthEm) &&
    wrapWords(words, maxWidthEm).length <= maxLineCount
  );
}

/** Wraps at the narrowest width that adds no line, so that the last line is not left short. */
function wrapWordsEvenly(words: readonly MeasuredWord[], maxWidthEm: number): string[] {
  const lineCount = wrapWords(words, maxWidthEm).length;
  let widthEm = maxWidthEm;
  while (lineCount > 1 && canWrapWords(words, widthEm - BALANCE_STEP_EM, lineCount)) {
    widthEm -= BALANCE_STEP_EM;
  }
  return wrapWords(words, widthEm);
}

function wrapWords(words: readonly MeasuredWord[], maxWidthEm: number): string[] {
  const lines: { text: string; widthEm: number }[] = [];
  for (const word of words) {
    const lastLine = lines.at(-1);
    if (lastLine && lastLine.widthEm + word.widthEm <= maxWidthEm) {
      lastLine.text += ` ${word.text}`;
      lastLine.widthEm += word.widthEm;
    } else {
      lines.push({ ...word });
    }
  }
  return lines.map((line) => line.text);
}
