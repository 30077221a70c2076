import { expect, type Page, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { buildReportHtml } from '@/app/reports/pdf/reportHtml';
import { readReport } from '@/database/report';
import { getRecentRange } from '@/domain/dateRange';
import { createTestDatabase } from '@/test/database';
import { insertWorkload } from '@/test/reportActivity';

const TODAY = '2027-07-15';
const OUTPUT_DIRECTORY = 'screenshots/report-pdf';
const SCENARIOS = {
  empty: {
    dayCount: 30,
    activityRate: 0,
    maxTimedAttempts: 0,
    maxReviews: 0,
    articleCount: 0,
    badgeCount: 0,
  },
  month: {
    dayCount: 30,
    activityRate: 0.5,
    maxTimedAttempts: 2,
    maxReviews: 20,
    articleCount: 7,
    badgeCount: 3,
  },
  year: {
    dayCount: 365,
    activityRate: 1,
    maxTimedAttempts: 36,
    maxReviews: 560,
    articleCount: 30,
    badgeCount: 8,
  },
};

function readFontBase64(style: string) {
  return readFileSync(
    `node_modules/@expo-google-fonts/mukta-malar/${style}/MuktaMalar_${style}.ttf`,
    'base64',
  );
}

/** Writes the PDF, and a PNG of each page if Poppler is installed. Returns the PDF's source. */
async function printReport(page: Page, scenarioName: keyof typeof SCENARIOS) {
  const { dayCount, ...workload } = SCENARIOS[scenarioName];
  const range = getRecentRange(TODAY, dayCount);
  const db = await createTestDatabase();
  await insertWorkload(db, range, workload);
  const report = await db.database.runQuery((transaction) => readReport(transaction, range));
  const fonts = { regular: readFontBase64('400Regular'), bold: readFontBase64('700Bold') };

  await page.setContent(buildReportHtml(report, TODAY, fonts));
  const outputPath = `${OUTPUT_DIRECTORY}/${scenarioName}`;
  const pdf = await page.pdf({ path: `${outputPath}.pdf`, preferCSSPageSize: true });
  spawnSync('pdftoppm', ['-png', '-r', '80', `${outputPath}.pdf`, outputPath]);
  return pdf.toString('latin1');
}

function describePdf(source: string) {
  const pageSizes = [...source.matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map(
    ([, width, height]) => `${Math.round(Number(width))} × ${Math.round(Number(height))}`,
  );
  const fontNames = [...source.matchAll(/\/FontName \/\w+\+([\w-]+)/g)].map(([, name]) => name);
  return {
    pageCount: pageSizes.length,
    pageSizes: [...new Set(pageSizes)],
    fontNames: [...new Set(fontNames)].sort(),
  };
}

const EXPECTED_PAGE_COUNTS = [
  ['empty', 1],
  ['month', 2],
  ['year', 13],
] as const;

for (const [scenarioName, pageCount] of EXPECTED_PAGE_COUNTS) {
  test(`the ${scenarioName} report prints on A4 in the embedded font alone`, async ({ page }) => {
    const source = await printReport(page, scenarioName);

    expect(describePdf(source)).toEqual({
      pageCount,
      pageSizes: ['595 × 842'],
      fontNames: ['MuktaMalar-Bold', 'MuktaMalar-Regular'],
    });
  });
}
