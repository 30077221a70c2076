import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { StyleSheet } from 'react-native';

import { findArticle } from '@/content/articles';
import { splitSentences } from '@/domain/sentences';
import { flushUpdates } from '@/test/clock';
import { pressHardwareBack } from '@/test/device';
import {
  getRequestedScrollOffset,
  getWords,
  HEADER_HEIGHT,
  layOutArticle,
  openArticle,
  PARAGRAPH_HEIGHT,
  selectWords,
  tapWord,
} from '@/test/reader';
import { closeApp, openMenuEntry, press, renderApp, typeText } from '@/test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const PARAGRAPH = 3;
const TEXT = findArticle('midday-meals').bodyTa[PARAGRAPH];
const SELECTED_TEXT = TEXT.split(' ').slice(1, 3).join(' ');
const FIRST_SENTENCE = TEXT.slice(0, splitSentences(TEXT)[0].end);
const YELLOW = '#fef08a';
const PINK = '#fbcfe8';

async function renderSelection() {
  const app = await renderApp();
  await openArticle('midday-meals');
  await selectWords(PARAGRAPH, 1, 2);
  return app;
}

async function writeNote(text) {
  await press('குறிப்பு');
  await typeText('உங்கள் குறிப்பு', text);
  await press('சேமி');
}

function getWordBackgrounds(wordCount) {
  return getWords(PARAGRAPH)
    .slice(0, wordCount)
    .map((word) => StyleSheet.flatten(word.props.style).backgroundColor);
}

describe('acceptance 3: a yellow highlight with the note "test"', () => {
  beforeEach(async () => {
    await renderSelection();
    await press('மஞ்சள்', 'radio');
    await writeNote('test');
    await press('பின் செல்');
    await openMenuEntry('குறிப்புகள்');
  });

  test('is listed with its note in Annotations', () => {
    expect(screen.getByText(SELECTED_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('test')).toBeOnTheScreen();
  });

  test('opens the Reader at its paragraph when the note is tapped', async () => {
    jest.clearAllMocks();

    fireEvent.press(screen.getByText('test'));
    await flushUpdates();
    await layOutArticle();

    expect(getRequestedScrollOffset()).toBe(HEADER_HEIGHT + PARAGRAPH * PARAGRAPH_HEIGHT);
  });
});

test('an overlapping highlight replaces the overlapped words, also after a restart', async () => {
  const { db } = await renderApp();
  await openArticle('midday-meals');
  await selectWords(PARAGRAPH, 0, 5);
  await press('மஞ்சள்', 'radio');
  await selectWords(PARAGRAPH, 3, 8);
  await press('இளஞ்சிவப்பு', 'radio');
  const expected = [YELLOW, YELLOW, YELLOW, PINK, PINK, PINK, PINK, PINK, PINK, undefined];
  expect(getWordBackgrounds(10)).toEqual(expected);

  await closeApp();
  await renderApp({ db });
  await openArticle('midday-meals');

  expect(getWordBackgrounds(10)).toEqual(expected);
});

describe('a tapped highlight', () => {
  async function renderTappedHighlight() {
    const app = await renderSelection();
    await press('மஞ்சள்', 'radio');
    await writeNote('test');
    await tapWord(PARAGRAPH, 2);
    return app;
  }

  test('can be recoloured', async () => {
    const { db } = await renderTappedHighlight();

    await press('நீலம்', 'radio');

    expect(await db.selectRows('highlights')).toMatchObject([{ colour: 'blue' }]);
  });

  test('can be removed', async () => {
    const { db } = await renderTappedHighlight();

    await press('வண்ணத்தை நீக்கு');

    expect(await db.selectRows('highlights')).toEqual([]);
  });

  test('edits its existing note', async () => {
    const { db } = await renderTappedHighlight();

    await writeNote('edited');

    expect(await db.selectRows('notes')).toMatchObject([{ text: 'edited' }]);
  });
});

describe('a plain selection', () => {
  test('attaches a note to its paragraph', async () => {
    const { db } = await renderSelection();

    await writeNote('test');

    expect(screen.getByRole('button', { name: 'குறிப்பு: test' })).toBeOnTheScreen();
    expect(await db.selectRows('notes')).toMatchObject([{ paragraph: 3, highlightId: null }]);
  });

  test('becomes a yellow highlight when it is added to a collection', async () => {
    const { db } = await renderSelection();
    await db.insertRows('collections', [
      { id: 'a', name: 'பேச்சு', createdAt: '2027-07-15T04:30:00.000Z' },
    ]);

    await press('தொகுப்பில் சேர்');
    await press(/பேச்சு/, 'checkbox');

    const [highlight] = await db.selectRows('highlights');
    expect(highlight).toMatchObject({ colour: 'yellow', excerpt: SELECTED_TEXT });
    expect(await db.selectRows('collectionItems')).toMatchObject([{ refId: highlight.id }]);
  });

  test('becomes the back of a study card', async () => {
    const { db } = await renderSelection();

    await press('பயிற்சி அட்டை');
    await press('சேமி');

    expect(await db.selectRows('studyCards')).toMatchObject([
      { back: SELECTED_TEXT, articleId: 'midday-meals' },
    ]);
  });

  test('opens in the Card studio', async () => {
    const { db } = await renderSelection();

    await press('பட அட்டை');

    expect(screen.getByRole('heading', { name: 'பட அட்டை' })).toBeOnTheScreen();
    expect(await db.selectRows('quotes')).toMatchObject([{ textTa: SELECTED_TEXT }]);
  });

  test('extends to its sentence with one tap', async () => {
    await renderSelection();

    await press('வாக்கியம் முழுவதையும் தேர்ந்தெடு');
    await press('நகலெடு');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(FIRST_SENTENCE);
  });

  test('is dismissed by Android Back, which stays in the Reader', async () => {
    await renderSelection();

    await pressHardwareBack();

    expect(screen.queryByTestId('selection-panel')).toBeNull();
    expect(screen.getByLabelText(TEXT)).toBeOnTheScreen();
  });
});
