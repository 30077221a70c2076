import type { Locator, Page } from '@playwright/test';

import { waitForFrame, waitInPage } from '@/e2e/timing';

const LONG_PRESS_MS = 700;
/** Lifting a moving finger is a fling, and Chromium drops the tap that follows one. */
const REST_MS = 200;
const DRAG_STEP_COUNT = 8;

export function getWord(page: Page, paragraphIndex: number, wordIndex: number) {
  const paragraph = page.getByTestId('article-paragraph').nth(paragraphIndex);
  return paragraph.locator('[role=group] > * > *').nth(wordIndex);
}

async function getCentre(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Sends real touch events: down on `source`, a pause of `holdMs`, a move to `target`, and up. */
export async function dragByTouch(source: Locator, target: Locator, holdMs = 0) {
  const page = source.page();
  const session = await page.context().newCDPSession(page);
  const [start, end] = [await getCentre(source), await getCentre(target)];
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const [firstPoint, ...laterPoints] = Array.from({ length: DRAG_STEP_COUNT }, (_, index) => {
    const fraction = (index + 1) / DRAG_STEP_COUNT;
    return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
  });

  // Without a hold the first move follows at once, because a slow reply would make a long press.
  const touchStart = sendTouch('touchStart', [start]);
  if (holdMs > 0) await touchStart.then(() => waitInPage(page, holdMs));
  await Promise.all([touchStart, sendTouch('touchMove', [firstPoint])]);
  for (const point of laterPoints) {
    // Chromium merges the moves of one frame, and a single move only activates a gesture.
    await waitForFrame(page);
    await sendTouch('touchMove', [point]);
  }
  await waitInPage(page, REST_MS);
  await sendTouch('touchEnd', []);
}

export function longPressAndDrag(source: Locator, target = source) {
  return dragByTouch(source, target, LONG_PRESS_MS);
}
