import { sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import { createSpeechService, type SpeechService } from '@/services/speech';
import { engine, getAvailableVoicesAsync, stop as stopEngine } from '@/test/doubles/expoSpeech';

jest.mock('expo-speech', () => jest.requireActual('@/test/doubles/expoSpeech'));
jest.mock('expo-linking', () => ({ sendIntent: jest.fn(async () => undefined) }));
jest.mock('react-native', () => ({ Platform: {} }));

const VOICE = { id: 'tamil', language: 'ta-IN', region: 'IN', requiresNetwork: false };
const OPTIONS = { voice: VOICE, rate: 1 };

let speech: SpeechService;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  engine.voices = [{ identifier: 'tamil', language: 'ta-IN' }];
  engine.queue = [];
  speech = createSpeechService();
});

function setPlatform(name: 'android' | 'ios') {
  Platform.OS = name;
}

describe('listTamilVoices', () => {
  test.each([
    ['ta-IN', 'IN'],
    ['ta_lk', 'LK'],
    ['ta', null],
    ['tam', null],
  ])('accepts the language tag %s', async (language, region) => {
    engine.voices = [{ identifier: 'voice', language }];

    expect(await speech.listTamilVoices()).toMatchObject([{ id: 'voice', region }]);
  });

  test.each(['en-IN', 'te-IN', 'tat-RU'])('omits the language tag %s', async (language) => {
    engine.voices = [{ identifier: 'voice', language }];

    expect(await speech.listTamilVoices()).toEqual([]);
  });

  test('lists offline voices before network voices', async () => {
    engine.voices = [
      { identifier: 'ta-in-x-tac-network', language: 'ta-IN' },
      { identifier: 'ta-in-x-tad-local', language: 'ta-IN' },
    ];

    expect(await speech.listTamilVoices()).toMatchObject([
      { id: 'ta-in-x-tad-local', requiresNetwork: false },
      { id: 'ta-in-x-tac-network', requiresNetwork: true },
    ]);
  });

  test('is empty when the engine rejects', async () => {
    getAvailableVoicesAsync.mockRejectedValueOnce(new Error('Unable to get voices'));

    expect(await speech.listTamilVoices()).toEqual([]);
  });

  test('is empty when the engine never initializes', async () => {
    getAvailableVoicesAsync.mockReturnValueOnce(new Promise(() => undefined));

    const voices = speech.listTamilVoices();
    jest.advanceTimersByTime(10_000);

    expect(await voices).toEqual([]);
  });

  test('does not cache an empty list', async () => {
    getAvailableVoicesAsync.mockResolvedValueOnce([]);
    await speech.listTamilVoices();

    expect(await speech.listTamilVoices()).toEqual([VOICE]);
  });
});

describe.each(['android', 'ios'] as const)('an utterance on %s', (platform) => {
  beforeEach(() => setPlatform(platform));

  test('finishes when the engine completes it', async () => {
    const outcome = speech.speak('வணக்கம்.', OPTIONS);
    engine.startUtterance();
    engine.finishUtterance();

    expect(await outcome).toBe('finished');
    expect(jest.getTimerCount()).toBe(0);
  });

  test('is reported as stopped after stop', async () => {
    const outcome = speech.speak('வணக்கம்.', OPTIONS);
    speech.stop();
    jest.runAllTimers();

    expect(await outcome).toBe('stopped');
  });

  test('replaces the previous one instead of queueing', () => {
    speech.speak('ஒன்று.', OPTIONS);
    speech.speak('இரண்டு.', OPTIONS);

    expect(engine.queue).toMatchObject([{ text: 'இரண்டு.' }]);
  });

  test('is not ended by a late callback of the previous one', async () => {
    const onOutcome = jest.fn();
    speech.speak('ஒன்று.', OPTIONS);
    speech.speak('இரண்டு.', OPTIONS).then(onOutcome);

    await jest.advanceTimersByTimeAsync(100);

    expect(onOutcome).not.toHaveBeenCalled();
  });

  test('fails and is withdrawn if it has not started after 10 s', async () => {
    const outcome = speech.speak('வணக்கம்.', OPTIONS);
    jest.advanceTimersByTime(10_000);

    expect(await outcome).toBe('failed');
    expect(engine.queue).toEqual([]);
  });

  test('may last longer than 10 s once started', async () => {
    const outcome = speech.speak('வணக்கம் '.repeat(20), OPTIONS);
    engine.startUtterance();
    jest.advanceTimersByTime(30_000);
    engine.finishUtterance();

    expect(await outcome).toBe('finished');
  });

  test('fails if it starts and never ends', async () => {
    const outcome = speech.speak('வணக்கம்.', OPTIONS);
    engine.startUtterance();
    jest.advanceTimersByTime(30_000);

    expect(await outcome).toBe('failed');
  });
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  test('the engine gets the voice, the rate and a language without a region', () => {
    speech.speak('வணக்கம்.', { voice: VOICE, rate: 1.5 });

    expect(engine.queue).toMatchObject([{ voice: 'tamil', language: 'ta', rate: 1.5 }]);
  });

  test('an engine error fails the utterance', async () => {
    const outcome = speech.speak('வணக்கம்.', OPTIONS);
    engine.failUtterance();

    expect(await outcome).toBe('failed');
  });

  test('an interruption by the system stops the utterance', async () => {
    const outcome = speech.speak('வணக்கம்.', OPTIONS);
    await stopEngine();
    jest.advanceTimersByTime(1);

    expect(await outcome).toBe('stopped');
  });

  test('text over the input limit fails', async () => {
    const outcome = speech.speak('அ'.repeat(4001), OPTIONS);
    jest.advanceTimersByTime(10_000);

    expect(await outcome).toBe('failed');
  });

  test('openSettings opens the speech settings', async () => {
    await speech.openSettings();

    expect(jest.mocked(sendIntent).mock.calls).toEqual([['com.android.settings.TTS_SETTINGS']]);
  });

  test('openSettings falls back to the main settings', async () => {
    jest.mocked(sendIntent).mockRejectedValueOnce(new Error('Could not launch Intent'));

    await speech.openSettings();

    expect(sendIntent).toHaveBeenLastCalledWith('android.settings.SETTINGS');
  });
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test('the engine gets the voice, its full language tag and its own audio session', () => {
    speech.speak('வணக்கம்.', OPTIONS);

    expect(engine.queue).toMatchObject([
      { voice: 'tamil', language: 'ta-IN', useApplicationAudioSession: false },
    ]);
  });

  test.each([
    [0.75, 0.75],
    [1, 1],
    [1.5, 1.17],
  ])('rate %f reaches the engine as %f', (rate, expected) => {
    speech.speak('வணக்கம்.', { voice: VOICE, rate });

    expect(engine.queue[0].rate).toBeCloseTo(expected);
  });

  test('a voice that was removed fails the utterance', async () => {
    engine.voices = [];

    const outcome = speech.speak('வணக்கம்.', OPTIONS);
    jest.advanceTimersByTime(10_000);

    expect(await outcome).toBe('failed');
  });
});
