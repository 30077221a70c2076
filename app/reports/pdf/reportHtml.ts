import { formatDateRange, formatFigures } from '@/app/reports/formatReport';
import { html, type HtmlValue, type SafeHtml } from '@/app/reports/pdf/html';
import { type EmbeddedFonts, renderStyles } from '@/app/reports/pdf/reportStyles';
import {
  renderArticleSection,
  renderDailySection,
  renderQuizSection,
} from '@/app/reports/pdf/reportTables';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { REPORT_PDF_STRINGS as STRINGS, REPORT_STRINGS } from '@/constants/strings/reports';
import { THEMES } from '@/constants/themes';
import { SUBJECT } from '@/content/subject';
import { countRangeDays } from '@/domain/dateRange';
import type { DateKey } from '@/types/date';
import type { DateRange, Report } from '@/types/report';
import { formatDate } from '@/utils/date';

const { colors } = THEMES.light;

const APP_LOGO = html`<svg viewBox="20 25 160 160">
  <path
    d="M28 104q72-92 144 0"
    fill="none"
    stroke="${colors.onHeader}"
    stroke-width="9"
    stroke-linecap="round"
  />
  <circle cx="100" cy="99" r="16.5" fill="none" stroke="${colors.accent}" stroke-width="15" />
  <path
    d="M97 140q-26-22-68-20v15q42-2 68 21zM103 140q26-22 68-20v15q-42-2-68 21z"
    fill="${colors.onHeader}"
  />
</svg>`;

const MEDAL = html`<svg viewBox="0 0 40 40">
  <circle cx="20" cy="20" r="19" fill="${colors.accentContainer}" stroke="${colors.accent}" />
  <circle cx="20" cy="20" r="15.5" fill="${colors.accent}" />
  <path
    d="M20 10.5l2.8 6 6.5.8-4.8 4.5 1.3 6.4-5.8-3.2-5.8 3.2 1.3-6.4-4.8-4.5 6.5-.8z"
    fill="${colors.onAccent}"
  />
</svg>`;

/** Returns a self-contained A4 document: it refers to no file and no network address. */
export function buildReportHtml(report: Report, today: DateKey, fonts: EmbeddedFonts): string {
  const details = report.hasActivity
    ? [
        renderQuizSection(report),
        renderBadgeSection(report),
        renderArticleSection(report),
        renderDailySection(report),
      ]
    : html`<p class="no-activity">${REPORT_STRINGS.noActivity}</p>`;

  return html`<!DOCTYPE html>
    <html lang="ta">
      <head>
        <meta charset="utf-8" />
        <title>${STRINGS.title}</title>
        ${renderStyles(fonts)}
      </head>
      <body>
        ${renderHeader(report.range, today)}
        <p class="learner">
          ${STRINGS.learnerName}<span class="blank wide"></span> ${STRINGS.learnerClass}<span
            class="blank"
          ></span>
        </p>
        ${renderFigures(report)} ${details}
      </body>
    </html>`.markup;
}

function renderHeader(range: DateRange, today: DateKey): SafeHtml {
  return html`<header>
    ${APP_LOGO}
    <div>
      <h1>${STRINGS.title}</h1>
      <p>${COMMON_STRINGS.appName} · ${SUBJECT.taglineTa}</p>
    </div>
    <div class="period">
      <strong>${formatDateRange(range)}</strong>
      <p>${REPORT_STRINGS.formatDayCount(countRangeDays(range))}</p>
      <p>${STRINGS.formatCreationDate(formatDate(today))}</p>
    </div>
  </header>`;
}

function renderFigures(report: Report): SafeHtml {
  const figures = Object.values(formatFigures(report)).map(
    ({ label, value }) => html`<p class="figure"><strong>${value}</strong> ${label}</p>`,
  );
  return html`<div class="figures">${figures}</div>`;
}

function renderBadgeSection({ earnedBadges }: Report): HtmlValue {
  if (earnedBadges.length === 0) return '';
  const badges = earnedBadges.map(
    ({ badge, date }) =>
      html`<div class="badge">
        ${MEDAL}
        <div>
          <strong>${badge.nameTa}</strong>
          <p class="secondary">${formatDate(date)}</p>
        </div>
      </div>`,
  );
  return html`<section class="unbroken">
    <h2>${REPORT_STRINGS.badgesEarned}</h2>
    <div class="badges">${badges}</div>
  </section>`;
}
