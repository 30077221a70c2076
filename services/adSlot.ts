import { z } from 'zod';

import { withTimeout } from '@/utils/timeout';

const AD_TIMEOUT_MS = 3000;

const adBannerSchema = z.object({
  imageUrl: z.url({ protocol: /^https?$/ }),
  targetUrl: z.url({ protocol: /^https$/ }),
  altTextTa: z.string().trim().min(1),
});
export type AdBanner = z.infer<typeof adBannerSchema>;

export interface AdSlot {
  /** Resolves within `AD_TIMEOUT_MS` and never rejects. */
  load(): Promise<AdBanner | 'none'>;
}

/** `prefetchImage` resolves to whether the image is now cached. An unset `adUrl` disables ads. */
export function createAdSlot(
  adUrl: string | undefined,
  prefetchImage: (imageUrl: string) => Promise<boolean>,
): AdSlot {
  async function fetchBanner(url: string, signal: AbortSignal): Promise<AdBanner | 'none'> {
    // no-cache makes the request fail when offline, instead of returning a stored reply.
    const headers = { 'Cache-Control': 'no-cache' };
    const response = await fetch(url, { signal, headers, credentials: 'omit' });
    if (!response.ok) return 'none';
    const banner = adBannerSchema.parse(await response.json());
    return (await prefetchImage(banner.imageUrl)) ? banner : 'none';
  }

  return {
    async load() {
      if (!adUrl) return 'none';
      const controller = new AbortController();
      try {
        return await withTimeout(fetchBanner(adUrl, controller.signal), AD_TIMEOUT_MS);
      } catch {
        controller.abort();
        return 'none';
      }
    },
  };
}
