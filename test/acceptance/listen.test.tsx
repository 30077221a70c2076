import { act, screen } from '@testing-library/react-native';

import { THEMES } from '@/constants/themes';
import { findArticle } from '@/content/articles';
import { splitSentences } from '@/domain/sentences';
import { createSpeechService } from '@/services/speech';
import { advanceTime, flushUpdates } from '@/test/clock';
import { setAppState } from '@/test/device';
import { engine } from '@/test/doubles/expoSpeech';
import {
  getRequestedScrollOffset,
  getWords,
  HEADER_HEIGHT,
  layOutArticle,
  layOutWords,
  LINE_HEIGHT,
  openArticle,
  scrollToOffset,
  scrollToParagraph,
} from '@/test/reader';
import { closeApp, press, renderApp } from '@/test/renderApp';

jest.mock('expo-speech', () => jest.requireActual('@/test/doubles/expoSpeech'));

const ARTICLE = findArticle('midday-meals');
const SENTENCES_BY_PARAGRAPH = ARTICLE.bodyTa.map((text) =>
  splitSentences(text).map(({ start, end }) => text.slice(start, end)),
);
const SENTENCES = SENTENCES_BY_PARAGRAPH.flat();

beforeEach(() => {
  engine.voices = [{ identifier: 'tamil', language: 'ta-IN' }];
  engine.queue = [];
});

/** Launches the app with the real speech service and starts Listen at `paragraphIndex`. */
async function startListening({ db = undefined, paragraphIndex = 0 } = {}) {
  const app = await renderApp({ db, services: { speech: createSpeechService() } });
  await openArticle(ARTICLE.id);
  await scrollToParagraph(paragraphIndex);
  await press('கேள்');
  return app;
}

async function emitEngineEvent(emit: () => void) {
  await act(async () => emit());
  await flushUpdates();
}

function getQueuedTexts() {
  return engine.queue.map(({ text }) => text);
}

function queryButton(name: string) {
  return screen.queryByLabelText(name);
}

test('Listen starts at the visible paragraph', async () => {
  await startListening({ paragraphIndex: 3 });

  expect(getQueuedTexts()).toEqual([SENTENCES_BY_PARAGRAPH[3][0]]);
});

test('Listen starts at the first visible sentence of a paragraph taller than the screen', async () => {
  await renderApp({ services: { speech: createSpeechService() } });
  await openArticle(ARTICLE.id, { paragraphHeight: 2000 });
  layOutWords(0, { wordsPerLine: 1 });
  await scrollToOffset(HEADER_HEIGHT + SENTENCES[0].split(' ').length * LINE_HEIGHT);

  await press('கேள்');

  expect(getQueuedTexts()).toEqual([SENTENCES[1]]);
});

test('the next sentence follows a finished one', async () => {
  await startListening();

  await emitEngineEvent(engine.finishUtterance);

  expect(getQueuedTexts()).toEqual([SENTENCES[1]]);
});

test('only the spoken sentence is marked', async () => {
  await startListening();

  const spokenStyle = { backgroundColor: THEMES.light.colors.spoken };
  expect(getWords(0).at(0)).toHaveStyle(spokenStyle);
  expect(getWords(0).at(-1)).not.toHaveStyle(spokenStyle);
});

test('the Reader scrolls to a spoken sentence that is off screen', async () => {
  await startListening({ paragraphIndex: 5 });
  layOutWords(5);
  await scrollToParagraph(0);

  await press('அடுத்த வாக்கியம்');

  // Paragraph 5 spans 1900 to 2200 dp, and the viewport is 700 dp high.
  expect(getRequestedScrollOffset()).toBeGreaterThan(1200);
  expect(getRequestedScrollOffset()).toBeLessThan(2200);
});

test.each([
  ['அடுத்த வாக்கியம்', SENTENCES_BY_PARAGRAPH[1][1]],
  ['முந்தைய வாக்கியம்', SENTENCES_BY_PARAGRAPH[0].at(-1)],
])('%s replaces the utterance', async (label, expected) => {
  await startListening({ paragraphIndex: 1 });

  await press(label);

  expect(getQueuedTexts()).toEqual([expected]);
});

test.each(['இடைநிறுத்து', 'கேட்பதை நிறுத்து', 'பின் செல்'])('%s silences the engine', async (label) => {
  await startListening();

  await press(label);

  expect(getQueuedTexts()).toEqual([]);
});

test('Play after Pause resumes at the interrupted sentence', async () => {
  await startListening();
  await emitEngineEvent(engine.finishUtterance);
  await emitEngineEvent(engine.finishUtterance);

  await press('இடைநிறுத்து');
  await press('தொடர்ந்து கேள்');

  expect(getQueuedTexts()).toEqual([SENTENCES[2]]);
});

test('a late onDone for the previous article queues nothing', async () => {
  await startListening();
  const [{ onDone }] = engine.queue;
  await press('பின் செல்');
  await openArticle('free-education');

  await emitEngineEvent(onDone);

  expect(getQueuedTexts()).toEqual([]);
  expect(queryButton('இடைநிறுத்து')).toBeNull();
});

test('opening the next article stops speech', async () => {
  await startListening();

  await press(/^அடுத்த கட்டுரை/);
  await layOutArticle();

  expect(getQueuedTexts()).toEqual([]);
});

describe('after the screen was locked for 2 minutes in paragraph 2', () => {
  let db;

  beforeEach(async () => {
    ({ db } = await startListening({ paragraphIndex: 1 }));
    await setAppState('background');
    await advanceTime(120_000);
    await setAppState('active');
  });

  test('the engine is silent and the button offers Play', () => {
    expect(getQueuedTexts()).toEqual([]);
    expect(queryButton('தொடர்ந்து கேள்')).toBeOnTheScreen();
  });

  test('Play resumes at the last spoken sentence', async () => {
    await press('தொடர்ந்து கேள்');

    expect(getQueuedTexts()).toEqual([SENTENCES_BY_PARAGRAPH[1][0]]);
  });

  test('only foreground time counts as reading', async () => {
    await advanceTime(10_000);
    await press('பின் செல்');

    expect(await db.selectRows('readingSessions')).toMatchObject([{ seconds: 10 }]);
  });
});

test('a new speed applies to the current sentence', async () => {
  await startListening();

  await press('வேகம் 1 மடங்கு');
  await press('வேகம் 1.25 மடங்கு');
  await press('வேகம் 1.5 மடங்கு');

  expect(engine.queue).toMatchObject([{ text: SENTENCES[0], rate: 0.75 }]);
});

test('the speed survives a restart', async () => {
  const { db } = await startListening();
  await press('வேகம் 1 மடங்கு');
  await closeApp();

  await startListening({ db });

  expect(queryButton('வேகம் 1.25 மடங்கு')).toBeOnTheScreen();
});

describe('when the engine never starts', () => {
  beforeEach(async () => {
    await startListening();
    await advanceTime(10_000);
  });

  test('a message replaces the Pause button', () => {
    expect(screen.getByText(/^குரல் இயங்கவில்லை/)).toBeOnTheScreen();
    expect(queryButton('இடைநிறுத்து')).toBeNull();
  });

  test('the steps for downloading a voice are one tap away', async () => {
    await press('குரலைப் பதிவிறக்கும் வழி');

    expect(screen.getByText(/பதிவிறக்குங்கள்/)).toBeOnTheScreen();
  });

  test('Retry speaks the same sentence', async () => {
    await press('மீண்டும் முயல்க');

    expect(getQueuedTexts()).toEqual([SENTENCES[0]]);
  });
});
