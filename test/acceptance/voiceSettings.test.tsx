import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { SAMPLE_VOICES } from '@/dev/sampleVoices';
import { flushUpdates } from '@/test/clock';
import { setAppState } from '@/test/device';
import { createFakeSpeech } from '@/test/fakes/speech';
import { closeApp, openMenuEntry, press, renderApp } from '@/test/renderApp';

async function openVoiceSettings({ voices = SAMPLE_VOICES, db = undefined } = {}) {
  const speech = createFakeSpeech(voices);
  const app = await renderApp({ db, services: { speech } });
  await openMenuEntry('அமைப்புகள்');
  await press('தமிழ்க் குரல்');
  return { db: app.db, speech };
}

test('choosing a voice plays the sample with it', async () => {
  const { speech } = await openVoiceSettings();

  await press('குரல் 2 · இலங்கை', 'radio');

  expect(speech.utterances).toMatchObject([{ voice: { id: 'ta-lk-x-tad-local' }, rate: 1 }]);
});

test('choosing a rate plays the sample at it', async () => {
  const { speech } = await openVoiceSettings();

  await press('1.5×', 'radio');

  expect(speech.utterances).toMatchObject([{ voice: { id: 'ta-in-x-tac-local' }, rate: 1.5 }]);
});

test.each(['குரல் 2 · இலங்கை', '0.75×'])('a restart keeps the choice %s', async (name) => {
  const { db } = await openVoiceSettings();
  await press(name, 'radio');
  await closeApp();

  await openVoiceSettings({ db });

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('a network voice is labelled as needing a connection', async () => {
  await openVoiceSettings();

  expect(screen.getByLabelText('குரல் 3 · இந்தியா, இணையம் தேவை')).toBeOnTheScreen();
});

test('a voice of an unknown region is labelled with its number alone', async () => {
  await openVoiceSettings({ voices: [{ ...SAMPLE_VOICES[0], region: 'ZA' }] });

  expect(screen.getByLabelText('குரல் 1')).toBeChecked();
});

test.each([
  ['Stop', () => press('நிறுத்து')],
  ['leaving the screen', () => press('பின் செல்')],
  ['backgrounding', () => setAppState('background')],
])('%s ends the sample', async (_name, interruptSample) => {
  const { speech } = await openVoiceSettings();
  await press('கேட்டுப் பார்');

  await interruptSample();

  expect(speech.currentText).toBeNull();
});

test('a sample that replaces another can still be stopped', async () => {
  await openVoiceSettings();
  await press('கேட்டுப் பார்');

  await press('1.25×', 'radio');

  expect(screen.getByRole('button', { name: 'நிறுத்து' })).toBeOnTheScreen();
});

test('a failed sample says what to do', async () => {
  const { speech } = await openVoiceSettings();
  await press('கேட்டுப் பார்');

  speech.endUtterance('failed');
  await flushUpdates();

  expect(screen.getByRole('alert')).toHaveTextContent(/வேறு குரலைத் தேர்ந்தெடுங்கள்/);
});

test('a failed sample is announced', async () => {
  const { speech } = await openVoiceSettings();
  await press('கேட்டுப் பார்');

  speech.endUtterance('failed');
  await flushUpdates();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('இந்தக் குரல் ஒலிக்கவில்லை'),
  );
});

test('a phone without a Tamil voice says so', async () => {
  await openVoiceSettings({ voices: [] });

  expect(screen.getByText('இந்தக் கைப்பேசியில் தமிழ்க் குரல் இல்லை')).toBeOnTheScreen();
});

test('a voice installed in the background is listed on return', async () => {
  const { speech } = await openVoiceSettings({ voices: [] });

  await setAppState('background');
  speech.voices = SAMPLE_VOICES;
  await setAppState('active');

  expect(screen.getByRole('radio', { name: 'குரல் 1 · இந்தியா' })).toBeChecked();
});
