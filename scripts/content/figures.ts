import type { Fact } from '@/scripts/content/evidence';

const FIGURE = /\d+(?:,\d+)*(?:\.\d+)?/g;
const ABBREVIATED_YEAR_RANGE = /\b(\d\d)(\d\d)-(\d\d)\b/g;

/** The English words for 1 to 20, which the facts spell out. The value is the index plus 1. */
const NUMBER_WORDS = [
  'one|first|single',
  'two|second',
  'three|third',
  'four|fourth',
  'five|fifth',
  'six|sixth',
  'seven|seventh',
  'eight|eighth',
  'nine|ninth',
  'ten|tenth',
  'eleven|XI',
  'twelve',
  'thirteen',
  'fourteen',
  'fifteen',
  'sixteen',
  'seventeen',
  'eighteen',
  'nineteen',
  'twenty',
].map((words) => new RegExp(`\\b(?:${words})\\b`, 'i'));

/** Returns the numbers that `text` writes in digits, with either Indian or Western grouping. */
export function extractFigures(text: string): number[] {
  return (text.match(FIGURE) ?? []).map((figure) => Number(figure.replaceAll(',', '')));
}

/** The month is excluded: the content names months, so its number supports no figure. */
function getFactFigures({ statement, note, year, day }: Fact): number[] {
  const text = `${statement} ${note}`;
  return [
    ...extractFigures(text),
    ...extractFigures(text.replace(ABBREVIATED_YEAR_RANGE, '$1$2-$1$3')),
    ...NUMBER_WORDS.flatMap((pattern, index) => (pattern.test(text) ? [index + 1] : [])),
    ...[year, day].filter((value) => value !== null),
  ];
}

/** Returns the figures in `text` that occur in no statement, note or date of `citedFacts`. */
export function findUnsupportedFigures(text: string, citedFacts: Fact[]): number[] {
  const supportedFigures = new Set(citedFacts.flatMap(getFactFigures));
  return extractFigures(text).filter((figure) => !supportedFigures.has(figure));
}
