import { COMMON_STRINGS } from '@/constants/strings/common';
import { REPORT_STRINGS } from '@/constants/strings/reports';
import type { DateRange, Report } from '@/types/report';
import { formatDate } from '@/utils/date';

export interface Figure {
  label: string;
  value: string;
}

type FigureName = 'articles' | 'minutes' | 'quiz' | 'reviews' | 'badges';

/** Returns the headline figures, which the screen and the PDF both show. */
export function formatFigures(report: Report): Record<FigureName, Figure> {
  return {
    articles: {
      label: REPORT_STRINGS.articlesCompleted,
      value: `${report.completedArticles.length}`,
    },
    minutes: { label: REPORT_STRINGS.minutesRead, value: formatAsMinutes(report.secondsRead) },
    quiz: {
      label: REPORT_STRINGS.quizAverage,
      value: COMMON_STRINGS.formatPercent(report.quizPercent),
    },
    reviews: { label: REPORT_STRINGS.cardsReviewed, value: `${report.reviewCount}` },
    badges: { label: REPORT_STRINGS.badgesEarned, value: `${report.earnedBadges.length}` },
  };
}

/** Rounds to whole minutes, but never shows some reading as none. */
export function formatAsMinutes(seconds: number): string {
  return seconds > 0 && seconds < 60 ? '<1' : `${Math.round(seconds / 60)}`;
}

/** Each date is joined with no-break spaces, so a narrow line wraps only at the dash. */
export function formatDateRange({ firstDate, lastDate }: DateRange): string {
  const dates = firstDate === lastDate ? [firstDate] : [firstDate, lastDate];
  return dates.map((date) => formatDate(date).replaceAll(' ', '\u00a0')).join(' – ');
}
