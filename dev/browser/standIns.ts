import { openScenarioConnection } from '@/dev/browser/scenarioConnection';
import { createFakeAdSlot } from '@/dev/fakeAdSlot';
import type { Services } from '@/services/services';

/** Returns the services that differ in a browser. docs/development.md lists the URL parameters. */
export function createBrowserStandIns(): Partial<Services> {
  const parameters = new URLSearchParams(window.location.search);
  return {
    adSlot: createFakeAdSlot(parameters.get('ad') !== 'none'),
    ...(parameters.has('data') && { openConnection: () => openScenarioConnection(parameters) }),
  };
}
