import type { Page } from '@playwright/test';

/** A page timer fires after the app's own shorter timers, however slow the machine is. */
export function waitInPage(page: Page, delayMs: number) {
  return page.evaluate((delay) => new Promise((resolve) => setTimeout(resolve, delay)), delayMs);
}

export function waitForFrame(page: Page) {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}
