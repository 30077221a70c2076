import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SAMPLE_VOICES } from '@/dev/sampleVoices';
import { advanceTime } from '@/test/clock';
import { createFakeSpeech } from '@/test/fakes/speech';
import { openArticle } from '@/test/reader';
import { press, renderApp } from '@/test/renderApp';

const PRESET_PLATFORM = Platform.OS;
const OPEN_SETTINGS_LABEL = 'பேச்சு அமைப்புகளைத் திற';
const SILENT_MODE_HINT = /^ஒலி கேட்கவில்லையா/;

afterEach(() => {
  Platform.OS = PRESET_PLATFORM;
});

async function pressListen({ voices, platform = PRESET_PLATFORM }) {
  Platform.OS = platform;
  const speech = createFakeSpeech(voices);
  await renderApp({ services: { speech } });
  await openArticle('midday-meals');
  await press('கேள்');
  return speech;
}

describe('with no Tamil voice', () => {
  test('Listen says that the phone has none', async () => {
    await pressListen({ voices: [] });

    expect(screen.getByText('இந்தக் கைப்பேசியில் தமிழ்க் குரல் இல்லை')).toBeOnTheScreen();
  });

  test('Android links to the speech settings', async () => {
    const speech = await pressListen({ voices: [], platform: 'android' });

    await press(OPEN_SETTINGS_LABEL);

    expect(speech.openSettings).toHaveBeenCalledTimes(1);
  });

  test('settings that fail to open are reported', async () => {
    const speech = await pressListen({ voices: [], platform: 'android' });
    jest.mocked(speech.openSettings).mockRejectedValue(new Error('Could not launch Intent'));

    await press(OPEN_SETTINGS_LABEL);

    expect(screen.getAllByText(/^அமைப்புகளைத் திறக்க முடியவில்லை/)[0]).toBeOnTheScreen();
  });

  test('iOS gives written steps instead of a link', async () => {
    await pressListen({ voices: [], platform: 'ios' });

    expect(screen.getByText(/அணுகல்தன்மைப் பகுதிக்குச் செல்லுங்கள்/)).toBeOnTheScreen();
    expect(screen.queryByText(OPEN_SETTINGS_LABEL)).toBeNull();
  });

  test('a voice installed afterwards is used without a restart', async () => {
    const speech = await pressListen({ voices: [] });
    await press('மூடு');
    speech.voices = SAMPLE_VOICES;

    await press('கேள்');

    expect(speech.utterances).toHaveLength(1);
  });
});

describe('the silent-switch hint', () => {
  test('appears on iOS', async () => {
    await pressListen({ voices: SAMPLE_VOICES, platform: 'ios' });

    expect(screen.getByText(SILENT_MODE_HINT)).toBeOnTheScreen();
  });

  test('disappears after 8 s', async () => {
    await pressListen({ voices: SAMPLE_VOICES, platform: 'ios' });

    await advanceTime(8000);

    expect(screen.queryByText(SILENT_MODE_HINT)).toBeNull();
  });

  test('does not appear on Android', async () => {
    await pressListen({ voices: SAMPLE_VOICES, platform: 'android' });

    expect(screen.queryByText(SILENT_MODE_HINT)).toBeNull();
  });
});
