import type { FontWeight } from '@/constants/typography';
import { sum } from '@/utils/number';

/** The mean width in em that each code point adds to a word in Mukta Malar Bold. */
const CODE_POINT_WIDTHS: [widthEm: number, codePoints: string][] = [
  [0, 'ீ ்'],
  [0.2, 'ி'],
  [0.3, 'ு'],
  [0.4, 'ூ'],
  [0.6, 'ச'],
  [0.7, 'க ட த ந ப ற ழ ஈ எ ஏ ஃ ே'],
  [0.8, 'ஜ ம ய உ ஐ ஒ ஓ'],
  [0.9, 'ங ல ள வ இ ெ'],
  [1.1, 'ஞ ன ஷ அ ை'],
  [1.2, 'ஸ ோ'],
  [1.4, 'ஆ ஊ ஹ ொ'],
  [1.5, 'ண'],
  [1.8, 'ஔ ௌ'],
];
const DEFAULT_WIDTH_EM = 0.5;

/** The largest ratio of a word's rendered width to its estimate, in the bundled content. */
const WIDTH_RATIOS: Record<FontWeight, number> = { regular: 1.02, semibold: 1.06, bold: 1.08 };

/** Returns the largest font size at which every word of `text` fits within `lineWidth` dp. */
export function estimateMaxFontSize(text: string, weight: FontWeight, lineWidth: number): number {
  const widestWordEm = Math.max(...text.split(/\s+/).map(estimateWordWidthEm));
  return Math.floor(lineWidth / (widestWordEm * WIDTH_RATIOS[weight]));
}

function estimateWordWidthEm(word: string): number {
  return sum(Array.from(word, getCodePointWidthEm));
}

function getCodePointWidthEm(codePoint: string): number {
  const entry = CODE_POINT_WIDTHS.find(([, codePoints]) => codePoints.includes(codePoint));
  return entry?.[0] ?? DEFAULT_WIDTH_EM;
}
