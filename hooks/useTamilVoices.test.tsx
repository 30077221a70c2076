import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/context/ServicesContext';
import { SettingsContext } from '@/context/SettingsContext';
import { SAMPLE_VOICES } from '@/dev/sampleVoices';
import { useTamilVoices } from '@/hooks/useTamilVoices';
import { flushUpdates } from '@/test/clock';
import { setAppState } from '@/test/device';
import { createFakeSpeech } from '@/test/fakes/speech';
import { DEFAULT_SETTINGS } from '@/types/settings';

async function renderTamilVoices(speech, ttsVoice = null) {
  const queryClient = new QueryClient();
  const wrapper = ({ children }) => (
    <ServicesContext value={{ speech }}>
      <SettingsContext value={{ ...DEFAULT_SETTINGS, ttsVoice }}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </SettingsContext>
    </ServicesContext>
  );
  const { result } = renderHook(useTamilVoices, { wrapper });
  await flushUpdates();
  return result;
}

test('selects the stored voice', async () => {
  const result = await renderTamilVoices(createFakeSpeech(), 'ta-lk-x-tad-local');

  expect(result.current.selectedVoice.region).toBe('LK');
});

test('finds a voice that was installed while the app was in the background', async () => {
  const speech = createFakeSpeech([]);
  const result = await renderTamilVoices(speech);

  await setAppState('background');
  speech.voices = SAMPLE_VOICES;
  await setAppState('active');

  expect(result.current.voices).toEqual(SAMPLE_VOICES);
});
