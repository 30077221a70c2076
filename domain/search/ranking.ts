import type { Hit, Occurrence, SearchResult } from '@/domain/search/types';
import type { TextRange } from '@/types/text';
import { addToGroup, groupBy } from '@/utils/groupBy';
import { sum } from '@/utils/number';

/** Criteria in descending order of importance. A larger value ranks higher. */
type Score = readonly number[];

interface ScoredParagraph {
  paragraphIndex: number | null;
  /** One list for each query term that the passage contains. */
  hitsByTerm: Hit[][];
  score: Score;
}

function compareScores(first: { score: Score }, second: { score: Score }): number {
  const index = first.score.findIndex((value, position) => value !== second.score[position]);
  return (second.score[index] ?? 0) - (first.score[index] ?? 0);
}

/** Splits `hitsByTerm` by a property of the occurrences. A group omits the terms that it lacks. */
function groupHits<Property extends keyof Occurrence>(
  hitsByTerm: readonly Hit[][],
  property: Property,
): Map<Occurrence[Property], Hit[][]> {
  const groups = new Map<Occurrence[Property], Hit[][]>();
  for (const hits of hitsByTerm) {
    const termGroups = groupBy(hits, ({ occurrence }) => occurrence[property]);
    termGroups.forEach((termHits, key) => addToGroup(groups, key, termHits));
  }
  return groups;
}

/** Counts the terms that directly follow the previous term, or share a word with it. */
function countAdjacentTerms(hitsByTerm: readonly Hit[][]): number {
  return hitsByTerm.filter((hits, index) =>
    hitsByTerm[index - 1]?.some(({ occurrence: previous }) =>
      hits.some(
        ({ occurrence }) =>
          occurrence === previous || occurrence.position === previous.position + 1,
      ),
    ),
  ).length;
}

function getMinDistance(hits: readonly Hit[]): number {
  return hits.reduce((min, { quality }) => Math.min(min, quality.distance), Infinity);
}

function sumDistances(hitsByTerm: readonly Hit[][]): number {
  return sum(hitsByTerm.map(getMinDistance));
}

/** Counts the terms whose closest spelling occurs in the form that was typed. */
function countSameFormTerms(hitsByTerm: readonly Hit[][]): number {
  return hitsByTerm.filter((hits) => {
    const minDistance = getMinDistance(hits);
    return hits.some(({ quality }) => quality.isSameForm && quality.distance === minDistance);
  }).length;
}

function scoreParagraph([paragraphIndex, hitsByTerm]: [number | null, Hit[][]]): ScoredParagraph {
  const score = [
    hitsByTerm.length,
    countAdjacentTerms(hitsByTerm),
    -sumDistances(hitsByTerm),
    countSameFormTerms(hitsByTerm),
    -(paragraphIndex ?? 0),
  ];
  return { paragraphIndex, hitsByTerm, score };
}

function getOccurrences(hitsByTerm: readonly Hit[][]): Set<Occurrence> {
  return new Set(hitsByTerm.flat().map(({ occurrence }) => occurrence));
}

function getRanges(hitsByTerm: readonly Hit[][]): TextRange[] {
  return Array.from(getOccurrences(hitsByTerm), ({ start, end }) => ({ start, end })).sort(
    (first, second) => first.start - second.start,
  );
}

function scoreArticle(
  articleId: string,
  hitsByTerm: readonly Hit[][],
  termCount: number,
): { result: SearchResult; score: Score } {
  const hitsByParagraph = groupHits(hitsByTerm, 'paragraphIndex');
  const titleHits = hitsByParagraph.get(null) ?? [];
  hitsByParagraph.delete(null);
  const [paragraph] = Array.from(hitsByParagraph, scoreParagraph).sort(compareScores);
  const paragraphHits = paragraph?.hitsByTerm ?? [];
  const isApproximate =
    hitsByTerm.length < termCount ||
    hitsByTerm.some((hits) => hits.every(({ quality }) => quality.isApproximate));

  return {
    result: {
      articleId,
      paragraphIndex: paragraph?.paragraphIndex ?? 0,
      matchRanges: getRanges(paragraphHits),
      titleRanges: getRanges(titleHits),
      isApproximate,
    },
    score: [
      -sumDistances(hitsByTerm),
      titleHits.length,
      countAdjacentTerms(paragraphHits),
      paragraphHits.length,
      countSameFormTerms(hitsByTerm),
      getOccurrences(hitsByTerm).size,
    ],
  };
}

/**
 * Returns one result for each article that has every term, best first. When no article has them
 * all, returns the articles that have the most, as approximate results.
 */
export function rankArticles(hitsByTerm: readonly Hit[][]): SearchResult[] {
  const articles = [...groupHits(hitsByTerm, 'articleId')];
  const maxTermCount = articles.reduce((max, [, hits]) => Math.max(max, hits.length), 0);
  return articles
    .filter(([, hits]) => hits.length === maxTermCount)
    .map(([articleId, hits]) => scoreArticle(articleId, hits, hitsByTerm.length))
    .sort(compareScores)
    .map(({ result }) => result);
}
