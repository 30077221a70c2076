import { THEMES } from '@/constants/themes';
import { getContrastRatio } from '@/test/contrast';

const PAGE_BACKGROUNDS = ['background', 'surface', 'surfaceVariant', 'readerBackground'];
const CONTAINERS = ['primaryContainer', 'accentContainer', 'errorContainer'];
const HEADER_BACKGROUNDS = ['headerStart', 'headerEnd', 'headerControl'];
const HIGHLIGHTS = ['highlightYellow', 'highlightGreen', 'highlightBlue', 'highlightPink'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...PAGE_BACKGROUNDS, ...CONTAINERS],
  textSecondary: [...PAGE_BACKGROUNDS, ...CONTAINERS],
  primary: [...PAGE_BACKGROUNDS, 'primaryContainer'],
  error: [...PAGE_BACKGROUNDS, 'errorContainer'],
  onPrimary: ['primary'],
  onPrimaryContainer: ['primaryContainer'],
  onHeader: HEADER_BACKGROUNDS,
  onHeaderSecondary: HEADER_BACKGROUNDS,
  onAccent: ['accent'],
  onAccentContainer: ['accentContainer', 'surface'],
  onError: ['error'],
  onErrorContainer: ['errorContainer'],
  onToast: ['toast'],
  toastAction: ['toast'],
  onSelection: ['selection'],
  onSpoken: ['spoken'],
  onHighlight: HIGHLIGHTS,
};
const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['highContrast', 7],
])('%s theme', (themeName, minimumRatio) => {
  const { colors } = THEMES[themeName];

  test.each(TEXT_PAIRS)(`%s on %s reaches ${minimumRatio}:1`, (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(minimumRatio);
  });

  test.each([
    ['controlBorder', 'surface'],
    ['progress', 'progressTrack'],
  ])('the graphic %s on %s reaches 3:1', (graphic, background) => {
    expect(getContrastRatio(colors[graphic], colors[background])).toBeGreaterThanOrEqual(3);
  });
});

test.each(HIGHLIGHTS)('%s is distinct from the page in high contrast', (highlight) => {
  const { colors } = THEMES.highContrast;

  expect(getContrastRatio(colors[highlight], colors.readerBackground)).toBeGreaterThanOrEqual(7);
});
