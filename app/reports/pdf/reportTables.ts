import { formatAsMinutes } from '@/app/reports/formatReport';
import { html, type HtmlValue, type SafeHtml } from '@/app/reports/pdf/html';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { REPORT_PDF_STRINGS as STRINGS, REPORT_STRINGS } from '@/constants/strings/reports';
import { getCategory } from '@/content/categories';
import { countRangeDays } from '@/domain/dateRange';
import { QUESTION_COUNTS } from '@/domain/quiz';
import { countQuestions, getQuizPercent } from '@/domain/report';
import type { QuizTotals, Report, ReportDay } from '@/types/report';
import { formatDate } from '@/utils/date';

const EMPTY_CELL = '–';
const MONTH_KEY_LENGTH = 'YYYY-MM'.length;

export function renderQuizSection({ quizTotals }: Report): HtmlValue {
  if (quizTotals.length === 0) return '';
  const columns = [
    STRINGS.quizMode,
    STRINGS.attemptCount,
    STRINGS.correctAnswers,
    STRINGS.average,
    STRINGS.bestScore,
  ];
  const rows = quizTotals.map((totals) =>
    renderRow([
      STRINGS.quizModeNames[totals.mode],
      totals.attemptCount,
      `${totals.correctCount} / ${countQuestions(totals)}`,
      COMMON_STRINGS.formatPercent(getQuizPercent([totals])),
      formatBestScore(totals),
    ]),
  );
  return html`<section class="numeric unbroken">
    <h2>${STRINGS.quizScores}</h2>
    ${renderTable(columns, rows)}
  </section>`;
}

export function renderArticleSection({ completedArticles }: Report): HtmlValue {
  if (completedArticles.length === 0) return '';
  const rows = completedArticles.map(({ article, date }, index) =>
    renderRow([
      `${index + 1}. ${article.titleTa}`,
      html`<span class="secondary nowrap">${getCategory(article.categoryId).nameTa}</span>`,
      html`<span class="nowrap">${formatDate(date)}</span>`,
    ]),
  );
  return html`<section>
    <h2>${REPORT_STRINGS.articlesCompleted}</h2>
    ${renderTable([STRINGS.article, STRINGS.category, STRINGS.completionDate], rows)}
  </section>`;
}

export function renderDailySection({ activeDays, range }: Report): HtmlValue {
  if (activeDays.length === 0) return '';
  const columns = [
    STRINGS.date,
    REPORT_STRINGS.minutesRead,
    STRINGS.quizModeNames.daily,
    STRINGS.quizModeNames.timed,
    REPORT_STRINGS.cardsReviewed,
  ];
  const rows = activeDays.flatMap((day, index) => {
    const monthKey = day.date.slice(0, MONTH_KEY_LENGTH);
    if (activeDays[index - 1]?.date.startsWith(monthKey)) return [renderDayRow(day)];
    const monthRow = html`<tr class="month">
      <th colspan="${columns.length}">${formatDate(day.date, 'MMMM yyyy')}</th>
    </tr>`;
    return [monthRow, renderDayRow(day)];
  });
  return html`<section class="numeric unbroken">
    <h2>${STRINGS.dailyActivity}</h2>
    <p class="secondary">
      <strong>${STRINGS.formatActiveDays(activeDays.length, countRangeDays(range))}.</strong>
      ${STRINGS.dailyActivityNote}
    </p>
    ${renderTable(columns, rows)}
  </section>`;
}

function renderDayRow({ date, secondsRead, quizzes, reviewCount }: ReportDay): SafeHtml {
  return renderRow([
    formatDate(date, 'MMM d, EEEE'),
    secondsRead > 0 ? formatAsMinutes(secondsRead) : EMPTY_CELL,
    renderQuizCell(quizzes.daily),
    renderQuizCell(quizzes.timed),
    reviewCount > 0 ? reviewCount : EMPTY_CELL,
  ]);
}

function renderQuizCell(totals: QuizTotals | undefined): HtmlValue {
  if (!totals) return EMPTY_CELL;
  if (totals.attemptCount === 1) return formatBestScore(totals);
  const attemptCount = STRINGS.formatAttemptCount(totals.attemptCount);
  return html`${formatBestScore(totals)} <span class="secondary">${attemptCount}</span>`;
}

function formatBestScore({ mode, bestScore }: QuizTotals): string {
  return `${bestScore} / ${QUESTION_COUNTS[mode]}`;
}

/** Chromium repeats `thead` on each page that the table reaches. */
function renderTable(columns: string[], rows: SafeHtml[]): SafeHtml {
  return html`<table>
    <thead>
      <tr>
        ${columns.map((column) => html`<th>${column}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function renderRow(cells: HtmlValue[]): SafeHtml {
  return html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}
