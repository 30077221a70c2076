import type { Locator } from '@playwright/test';

import type { AppDriver } from '@/e2e/fixtures';
import { scrollUntilMounted } from '@/e2e/lists';

/** Opens the Library and scrolls until it mounts `target`. */
export async function openLibraryAt(app: AppDriver, target: Locator) {
  await app.press('நூலகம்', 'tab');
  await scrollUntilMounted(app.page.getByTestId('library-list').getByRole('button'), target);
}

export async function openArticle(app: AppDriver, titleTa: string) {
  const name = new RegExp(`^${titleTa},`);
  await openLibraryAt(app, app.page.getByRole('button', { name }));
  await app.press(name);
}
