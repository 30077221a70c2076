import { once } from 'node:events';
import { json } from 'node:stream/consumers';

import { createAnalytics, requireOptIn } from '@/services/analytics';
import { startLoopbackServer } from '@/test/loopbackServer';

async function receiveRequest(server) {
  const [request, response] = await once(server, 'request');
  const body = await json(request);
  response.end();
  return { method: request.method, body };
}

test('an event is posted with only its name and props', async () => {
  const { url, server } = await startLoopbackServer(() => undefined);

  requireOptIn(createAnalytics(url), true).track('review_finished', { cardCount: 3 });

  expect(await receiveRequest(server)).toEqual({
    method: 'POST',
    body: { event: 'review_finished', props: { cardCount: 3 } },
  });
});

test('an event before the opt-in is never sent', async () => {
  const { url, server } = await startLoopbackServer(() => undefined);
  const analytics = createAnalytics(url);

  requireOptIn(analytics, false).track('review_finished', { cardCount: 3 });
  requireOptIn(analytics, true).track('report_created', { dayCount: 7 });

  expect((await receiveRequest(server)).body.event).toBe('report_created');
});

test('an event whose connection is dropped is not retried', async () => {
  const { url, server } = await startLoopbackServer(() => undefined);
  const analytics = createAnalytics(url);

  analytics.track('review_finished', { cardCount: 3 });
  const [droppedRequest] = await once(server, 'request');
  droppedRequest.socket.destroy();
  analytics.track('report_created', { dayCount: 7 });

  expect((await receiveRequest(server)).body.event).toBe('report_created');
});
