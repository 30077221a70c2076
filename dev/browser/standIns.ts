import { openDatabaseAsync } from 'expo-sqlite';

import { createBrowserClock } from '@/dev/browser/clock';
import { createBrowserFiles } from '@/dev/browser/files';
import { createBrowserPdf } from '@/dev/browser/pdf';
import { openScenarioConnection } from '@/dev/browser/scenarioConnection';
import { createBrowserSpeech } from '@/dev/browser/speech';
import { createFakeAdSlot } from '@/dev/fakeAdSlot';
import { createFakeAnalytics } from '@/dev/fakeAnalytics';
import { createSeededRandom } from '@/dev/seededRandom';
import { captureImage } from '@/services/imageCapture';
import type { Services } from '@/services/services';

/** Returns the services of the browser preview. docs/development.md lists the URL parameters. */
export function createBrowserServices(): Services {
  const parameters = new URLSearchParams(window.location.search);
  const getNow = createBrowserClock(parameters.get('startTime'));
  const seed = parameters.get('seed');
  const getRandom = seed === null ? Math.random : createSeededRandom(Number(seed));
  return {
    openConnection: () =>
      parameters.has('data')
        ? openScenarioConnection(parameters, getNow(), getRandom)
        : openDatabaseAsync('preview.db'),
    adSlot: createFakeAdSlot(parameters.get('ad') !== 'none'),
    analytics: createFakeAnalytics(),
    files: createBrowserFiles(parameters.get('files')),
    pdf: createBrowserPdf(),
    captureImage,
    speech: createBrowserSpeech(parameters.get('speech')),
    getNow,
    getRandom,
  };
}
