import { facts, getById, type Source, sources } from '@/scripts/content/evidence';
import type { Article } from '@/types/content';
import { splitWords } from '@/utils/text';

const WORDS_PER_MINUTE = 90;

/** Source kinds in display order. Any other kind follows these. */
const LEADING_SOURCE_KINDS = [
  'textbook',
  'government',
  'statute',
  'newspaper',
  'newspaper-repost',
  'magazine',
];

/** "(film)" is no remark: it distinguishes two Wikipedia titles. */
const BRACKETED_REMARK = / \((?!film\))[^)]*\)/g;
/** A trailing remark on which part of a work was read. Without it, the parts share one title. */
const EXTENT_REMARK =
  /, (?:part on|section|politics section|scan page|table of contents|transcribed)\b.*$/;

export function countWords(text: string): number {
  return splitWords(text).length;
}

export function getReadMinutes(paragraphs: string[]): number {
  return Math.ceil(countWords(paragraphs.join(' ')) / WORDS_PER_MINUTE);
}

/** Returns the title that users see. The brackets in a statute's title are part of its name. */
export function formatSourceTitle({ title, kind }: Source): string {
  const unbracketedTitle = kind === 'statute' ? title : title.replace(BRACKETED_REMARK, '');
  return unbracketedTitle.replace(EXTENT_REMARK, '').normalize('NFC');
}

function getSourceRank({ kind }: Source): number {
  const index = LEADING_SOURCE_KINDS.indexOf(kind);
  return index === -1 ? LEADING_SOURCE_KINDS.length : index;
}

/** Returns the distinct titles of the sources of `factIds`, by kind and then in file order. */
export function getSourceTitles(factIds: string[]): string[] {
  const sourceIds = new Set(factIds.flatMap((factId) => getById(facts, factId).sourceIds));
  const titles = sources
    .filter((source) => sourceIds.has(source.id))
    .sort((first, second) => getSourceRank(first) - getSourceRank(second))
    .map(formatSourceTitle);
  return [...new Set(titles)];
}

export function getDerivedFields(
  article: Pick<Article, 'bodyTa' | 'factIds'>,
): Pick<Article, 'readMinutes' | 'sourceTitles'> {
  return {
    readMinutes: getReadMinutes(article.bodyTa),
    sourceTitles: getSourceTitles(article.factIds),
  };
}
