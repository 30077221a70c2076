import { once } from 'node:events';

import { createAdSlot } from '@/services/adSlot';
import { startLoopbackServer } from '@/test/loopbackServer';

const BANNER = {
  imageUrl: 'https://example.com/banner.png',
  targetUrl: 'https://example.com/',
  altTextTa: 'புத்தகக் காட்சி',
};

const prefetchImage = async () => true;

function startAdServer(body = JSON.stringify(BANNER), statusCode = 200) {
  return startLoopbackServer((_request, response) => response.writeHead(statusCode).end(body));
}

afterEach(() => jest.useRealTimers());

test('a valid reply resolves to its banner', async () => {
  const { url } = await startAdServer();

  expect(await createAdSlot(url, prefetchImage).load()).toEqual(BANNER);
});

test('an unset address resolves to none', async () => {
  expect(await createAdSlot(undefined, prefetchImage).load()).toBe('none');
});

test.each([
  ['malformed JSON', '<html>', 200],
  ['a missing field', JSON.stringify({ ...BANNER, altTextTa: undefined }), 200],
  ['an http target', JSON.stringify({ ...BANNER, targetUrl: 'http://example.com/' }), 200],
  ['a tel target', JSON.stringify({ ...BANNER, targetUrl: 'tel:123' }), 200],
  ['status 403', JSON.stringify(BANNER), 403],
])('a reply with %s resolves to none', async (_name, body, statusCode) => {
  const { url } = await startAdServer(body, statusCode);

  expect(await createAdSlot(url, prefetchImage).load()).toBe('none');
});

test('a refused connection resolves to none', async () => {
  const { url, stop } = await startAdServer();
  await stop();

  expect(await createAdSlot(url, prefetchImage).load()).toBe('none');
});

test('an image that cannot be fetched resolves to none', async () => {
  const { url } = await startAdServer();

  expect(await createAdSlot(url, async () => false).load()).toBe('none');
});

test('a server that does not reply resolves to none after 3 s', async () => {
  const { url, server } = await startLoopbackServer(() => undefined);
  jest.useFakeTimers();

  const result = createAdSlot(url, prefetchImage).load();
  await once(server, 'request');
  jest.advanceTimersByTime(3000);

  expect(await result).toBe('none');
});

test('the request carries no query and no cookie', async () => {
  const { url, server } = await startAdServer();

  const [[request]] = await Promise.all([
    once(server, 'request'),
    createAdSlot(url, prefetchImage).load(),
  ]);

  expect({ url: request.url, cookie: request.headers.cookie }).toEqual({ url: '/' });
});
