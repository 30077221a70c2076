import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { findArticle } from '@/content/articles';
import { splitSentences } from '@/domain/sentences';
import { advanceTime } from '@/test/clock';
import { pressHardwareBack } from '@/test/device';
import { openArticle, selectWords } from '@/test/reader';
import { press, renderApp } from '@/test/renderApp';

const TEXT = findArticle('midday-meals').bodyTa[3];
const FIRST_SENTENCE = TEXT.slice(0, splitSentences(TEXT)[0].end);

let db;

async function selectFirstSentence() {
  fireEvent(screen.getByLabelText(TEXT), 'accessibilityAction', {
    nativeEvent: { actionName: 'sentence-0' },
  });
  await advanceTime(500);
}

function listFocusedLabels() {
  const { calls } = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock;
  return calls.map(([view]) => view.props['aria-label']);
}

beforeEach(async () => {
  ({ db } = await renderApp());
  await openArticle('midday-meals');
});

test('a sentence is highlighted through the actions of its paragraph', async () => {
  await selectFirstSentence();

  await press('பச்சை', 'radio');

  expect(await db.selectRows('highlights')).toMatchObject([{ excerpt: FIRST_SENTENCE }]);
});

test("VoiceOver's double tap selects the paragraph", () => {
  fireEvent(screen.getByLabelText(TEXT), 'accessibilityTap');

  expect(screen.getByRole('heading', { name: `தேர்ந்தெடுத்தது: ${TEXT}` })).toBeOnTheScreen();
});

test('an action moves the focus to the panel', async () => {
  await selectFirstSentence();

  expect(listFocusedLabels()).toEqual([`தேர்ந்தெடுத்தது: ${FIRST_SENTENCE}`]);
});

test.each([
  ['the close button', () => press('மூடு')],
  ['Android Back', pressHardwareBack],
])('%s returns the focus to the paragraph', async (_name, closePanel) => {
  await selectFirstSentence();

  await closePanel();

  expect(listFocusedLabels().at(-1)).toBe(TEXT);
});

test('a selection made by touch never moves the focus', async () => {
  await selectWords(3, 0, 1);
  await advanceTime(500);

  await press('மூடு');

  expect(listFocusedLabels()).toEqual([]);
});
