import { openDatabaseAsync } from 'expo-sqlite';

import { createBrowserFiles } from '@/dev/browser/files';
import { createBrowserPdf } from '@/dev/browser/pdf';
import { openScenarioConnection } from '@/dev/browser/scenarioConnection';
import { createBrowserSpeech } from '@/dev/browser/speech';
import { createFakeAdSlot } from '@/dev/fakeAdSlot';
import { createFakeAnalytics } from '@/dev/fakeAnalytics';
import { captureImage } from '@/services/imageCapture';
import type { Services } from '@/services/services';

/** Returns the services of the browser preview. docs/development.md lists the URL parameters. */
export function createBrowserServices(): Services {
  const parameters = new URLSearchParams(window.location.search);
  return {
    openConnection: () =>
      parameters.has('data') ? openScenarioConnection(parameters) : openDatabaseAsync('preview.db'),
    adSlot: createFakeAdSlot(parameters.get('ad') !== 'none'),
    analytics: createFakeAnalytics(),
    files: createBrowserFiles(parameters.get('files')),
    pdf: createBrowserPdf(),
    captureImage,
    speech: createBrowserSpeech(parameters.get('speech')),
    getNow: () => new Date(),
    getRandom: Math.random,
  };
}
