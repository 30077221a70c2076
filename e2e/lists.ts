import { expect, type Locator } from '@playwright/test';

import { waitForFrame, waitInPage } from '@/e2e/timing';

/**
 * react-native-web reports the offset again 100 ms after a scroll. If another screen covers the
 * list by then, the offset reads 0 and the list mounts the wrong rows.
 */
const SCROLL_END_MS = 150;
const SCROLL_TIMEOUT_MS = 20_000;

/** Scrolls down the virtualized list of `rows` until it mounts `targetRow`. */
export async function scrollUntilMounted(rows: Locator, targetRow: Locator) {
  await rows.first().waitFor();
  if ((await targetRow.count()) > 0) return;

  await expect(async () => {
    await rows.last().evaluate((row) => row.scrollIntoView());
    await waitForFrame(rows.page());
    await waitInPage(rows.page(), SCROLL_END_MS);
    expect(await targetRow.count(), `count of ${targetRow}`).toBeGreaterThan(0);
  }).toPass({ timeout: SCROLL_TIMEOUT_MS });
}
