import { ListenPlayer } from '@/app/reader/listen/ListenPlayer';
import { createFakeSpeech } from '@/test/fakes/speech';

const PARAGRAPHS = ['ஒன்று. இரண்டு.', 'மூன்று. நான்கு.'];

let speech: ReturnType<typeof createFakeSpeech>;
let player: ListenPlayer;

beforeEach(() => {
  speech = createFakeSpeech();
  player = new ListenPlayer(speech, PARAGRAPHS);
});

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function startPlayer(paragraphIndex = 0, textOffset = 0) {
  player.start(paragraphIndex, textOffset);
  await flushPromises();
}

async function endUtterance(outcome) {
  speech.endUtterance(outcome);
  await flushPromises();
}

test.each([
  ['the start of a paragraph', 1, 0, 'மூன்று.'],
  ['the middle of a sentence', 0, 9, 'இரண்டு.'],
  ['the end of a paragraph', 0, 14, 'மூன்று.'],
  ['the end of the article', 2, 0, 'ஒன்று.'],
])('starts from %s', async (_description, paragraphIndex, textOffset, expected) => {
  await startPlayer(paragraphIndex, textOffset);

  expect(speech.currentText).toBe(expected);
});

test('continues into the next paragraph', async () => {
  await startPlayer(0, 9);

  await endUtterance('finished');

  expect(player.getState().spokenSentence).toMatchObject({ paragraphIndex: 1, start: 0, end: 7 });
});

describe('after the last sentence', () => {
  beforeEach(async () => {
    await startPlayer(1, 9);
    await endUtterance('finished');
  });

  test('no sentence is marked', () => {
    expect(player.getState()).toMatchObject({ status: 'finished', spokenSentence: null });
  });

  test('play starts the article again', async () => {
    player.play();
    await flushPromises();

    expect(speech.currentText).toBe('ஒன்று.');
  });

  test('skipToPrevious selects the last sentence', () => {
    player.skipToPrevious();

    expect(player.getState().spokenSentence.text).toBe('நான்கு.');
  });
});

test('skipping while paused moves the mark in silence', async () => {
  await startPlayer();
  player.pause();

  player.skipToNext();
  await flushPromises();

  expect(player.getState().spokenSentence.text).toBe('இரண்டு.');
  expect(speech.currentText).toBeNull();
});

test('two quick skips advance two sentences and keep playing', async () => {
  await startPlayer();

  player.skipToNext();
  player.skipToNext();
  await flushPromises();

  expect(speech.currentText).toBe('மூன்று.');
  expect(player.getState().status).toBe('playing');
});

test.each([
  ['skipToPrevious', 0, 0],
  ['skipToNext', 1, 9],
] as const)('%s stays within the article', async (command, paragraphIndex, textOffset) => {
  await startPlayer(paragraphIndex, textOffset);
  const state = player.getState();

  player[command]();

  expect(player.getState()).toBe(state);
});

test.each(['pause', 'close'] as const)(
  '%s while the voices load prevents speech',
  async (command) => {
    player.start(0);
    player[command]();
    await flushPromises();

    expect(speech.utterances).toEqual([]);
  },
);

test('a double start speaks once', async () => {
  player.start(0);
  await startPlayer();

  expect(speech.utterances).toHaveLength(1);
});

test('a pause just as a sentence finishes starts no further sentence', async () => {
  await startPlayer();

  speech.endUtterance('finished');
  player.pause();
  await flushPromises();

  expect(speech.currentText).toBeNull();
});

test('an interruption by the system pauses', async () => {
  await startPlayer();

  await endUtterance('stopped');

  expect(player.getState().status).toBe('paused');
});

test('a new rate does not resume a paused player', async () => {
  await startPlayer();
  player.pause();

  player.setSettings({ ttsRate: 1.5, ttsVoice: null });
  await flushPromises();

  expect(speech.currentText).toBeNull();
});

test.each([
  ['ta-lk-x-tad-local', 'ta-lk-x-tad-local'],
  ['not-installed', 'ta-in-x-tac-local'],
  [null, 'ta-in-x-tac-local'],
])('ttsVoice %s speaks with %s', async (ttsVoice, expected) => {
  player.setSettings({ ttsRate: 1, ttsVoice });

  await startPlayer();

  expect(speech.utterances[0].voice.id).toBe(expected);
});
