import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_MS = 700;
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

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  // A page timer fires after the gesture's own timer, however slow the machine is.
  await page.evaluate((delay) => new Promise((resolve) => setTimeout(resolve, delay)), holdMs);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const fraction = step / DRAG_STEP_COUNT;
    const point = {
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function longPressAndDrag(source: Locator, target = source) {
  return dragByTouch(source, target, LONG_PRESS_MS);
}
