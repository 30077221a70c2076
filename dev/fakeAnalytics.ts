import type { Analytics } from '@/services/analytics';

interface FakeAnalytics extends Analytics {
  events: { event: string; props: object }[];
}

export function createFakeAnalytics(): FakeAnalytics {
  const events: FakeAnalytics['events'] = [];
  return { events, track: (event, props) => events.push({ event, props }) };
}
