import { buildReportHtml } from '@/app/reports/pdf/reportHtml';
import { ARTICLES } from '@/content/articles';
import { BADGES } from '@/content/badges';
import { buildReport } from '@/domain/report';
import { extractBodyText } from '@/test/html';

const RANGE = { firstDate: '2027-06-16', lastDate: '2027-07-15' };
const NO_ROWS = {
  secondsByDate: [],
  reviewsByDate: [],
  quizzesByDate: [],
  completions: [],
  badgeAwards: [],
};
const TIMESTAMP = '2027-07-10T06:00:00.000Z';
const TIMED_TOTALS = {
  date: '2027-07-10',
  mode: 'timed',
  attemptCount: 2,
  correctCount: 15,
  bestScore: 9,
};

function renderReport(rows = {}, content = {}) {
  const report = buildReport(
    RANGE,
    { ...NO_ROWS, ...rows },
    { articles: ARTICLES, badges: BADGES, ...content },
  );
  return buildReportHtml(report, '2027-07-15', { regular: 'Ab+/cd==', bold: 'Ef+/gh==' });
}

test('the only resources are the two embedded fonts', () => {
  expect(renderReport().match(/url\(.*?\)|(src|href)=/g)).toEqual([
    "url('data:font/ttf;base64,Ab+/cd==')",
    "url('data:font/ttf;base64,Ef+/gh==')",
  ]);
});

test('a completed article is listed with its category and date', () => {
  const markup = renderReport({ completions: [{ id: 'midday-meals', timestamp: TIMESTAMP }] });

  expect(extractBodyText(markup)).toContain('1. மதிய உணவுத் திட்டம் கல்விச் சீர்திருத்தங்கள் ஜூலை 10, 2027');
});

test('a badge is listed with its date', () => {
  const markup = renderReport({ badgeAwards: [{ id: 'first-article', timestamp: TIMESTAMP }] });

  expect(extractBodyText(markup)).toContain('முதல் அடி ஜூலை 10, 2027');
});

test('a quiz mode has its attempts, correct answers, average and best score', () => {
  expect(extractBodyText(renderReport({ quizzesByDate: [TIMED_TOTALS] }))).toContain(
    'நேரச் சவால் 2 15 / 20 75% 9 / 10',
  );
});

test('a day with several attempts has its best score and their count', () => {
  expect(extractBodyText(renderReport({ quizzesByDate: [TIMED_TOTALS] }))).toContain(
    'ஜூலை 10, சனி – – 9 / 10 (2 முறை) –',
  );
});

test('each month has one heading above its days', () => {
  const reviewsByDate = ['2027-06-30', '2027-07-01', '2027-07-02'].map((date) => ({
    date,
    total: 4,
  }));

  expect(extractBodyText(renderReport({ reviewsByDate }))).toContain(
    'ஜூன் 2027 ஜூன் 30, புதன் – – – 4 ஜூலை 2027 ஜூலை 1, வியாழன் – – – 4 ஜூலை 2, வெள்ளி – – – 4',
  );
});

test('a report with activity omits the no-activity sentence', () => {
  expect(renderReport({ quizzesByDate: [TIMED_TOTALS] })).not.toContain('செயல்பாடு எதுவும் இல்லை');
});

test('markup in an article title stays text', () => {
  const article = { ...ARTICLES[0], titleTa: '</table><b>அ & ஆ' };

  const markup = renderReport(
    { completions: [{ id: article.id, timestamp: TIMESTAMP }] },
    { articles: [article] },
  );

  expect(markup).toContain('&lt;/table&gt;&lt;b&gt;அ &amp; ஆ');
});
