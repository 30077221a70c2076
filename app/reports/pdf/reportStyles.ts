import { html, type SafeHtml } from '@/app/reports/pdf/html';
import { THEMES } from '@/constants/themes';

/** Base64 TrueType data of each weight. */
export interface EmbeddedFonts {
  regular: string;
  bold: string;
}

// Paper is white, so the report uses the light colours whatever the app's theme is.
const { colors } = THEMES.light;

// Old Android WebViews lack flex `gap`, so margins separate flex items.
const REPORT_CSS = `
  @page {
    size: A4;
    margin: 14mm 14mm 16mm;
    @bottom-center {
      content: counter(page) " / " counter(pages);
      font: 10pt ReportFont, sans-serif;
      color: ${colors.textSecondary};
    }
  }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    font: 10.5pt/1.5 ReportFont, sans-serif;
    color: ${colors.text};
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  .secondary { color: ${colors.textSecondary}; font-size: 9.5pt; font-weight: 400; }

  header {
    display: flex; align-items: center; padding: 14pt 18pt; border-radius: 12pt;
    background: ${colors.headerStart}; color: ${colors.onHeader};
  }
  header svg { width: 50pt; height: 50pt; margin-right: 12pt; }
  h1 { font-size: 21pt; line-height: 1.4; }
  .period { flex: 1; text-align: right; }
  .period strong { font-size: 12pt; }

  .learner { display: flex; margin: 20pt 0 16pt; }
  .learner .blank { flex: 1; margin-left: 6pt; border-bottom: 1px dotted ${colors.controlBorder}; }
  .learner .wide { flex: 2.5; margin-right: 18pt; }

  .figures { display: flex; }
  .figure {
    flex: 1; padding: 6pt 8pt 9pt; text-align: center;
    border: 1px solid ${colors.border}; border-radius: 9pt; background: ${colors.background};
  }
  .figure + .figure { margin-left: 6pt; }
  .figure strong { display: block; font-size: 25pt; line-height: 1.3; color: ${colors.primary}; }
  .no-activity {
    margin-top: 18pt; padding: 36pt; text-align: center; font-size: 13pt;
    border: 1px dashed ${colors.controlBorder}; border-radius: 9pt;
  }

  section { margin-top: 16pt; }
  section.unbroken, tr { break-inside: avoid; }
  h2, h2 + p, .month { break-after: avoid; }
  h2 { margin-bottom: 4pt; font-size: 13pt; color: ${colors.primary}; }
  h2 + p { margin-bottom: 5pt; }

  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 2pt 7pt; text-align: left; border-bottom: 1px solid ${colors.border}; }
  thead th {
    font-size: 9.5pt; white-space: nowrap;
    background: ${colors.primaryContainer}; color: ${colors.onPrimaryContainer};
  }
  .month th { background: ${colors.surfaceVariant}; }
  .numeric th + th, .numeric td + td { text-align: center; }
  .numeric td + td { font-size: 12pt; line-height: 1.25; }
  .nowrap { white-space: nowrap; }

  .badges { display: flex; flex-wrap: wrap; }
  .badge { display: flex; align-items: center; width: 33.3%; padding: 4pt 0; }
  .badge svg { width: 30pt; height: 30pt; margin-right: 8pt; }
`;

export function renderStyles(fonts: EmbeddedFonts): SafeHtml {
  const stylesheet: SafeHtml = { markup: `<style>${REPORT_CSS}</style>` };
  return html`${renderFontFace(fonts.regular, 400)}${renderFontFace(fonts.bold, 700)}${stylesheet}`;
}

/** Printing does not wait for fonts, so `swap` shows the system font rather than blank text. */
function renderFontFace(base64: string, weight: number): SafeHtml {
  return html`<style>
    @font-face {
      font-family: ReportFont;
      font-weight: ${weight};
      font-display: swap;
      src: url('data:font/ttf;base64,${base64}');
    }
  </style>`;
}
