import { updateSettings } from '@/database/commands/updateSettings';
import { createTestDatabase } from '@/test/database';
import { openMenuEntry, renderApp } from '@/test/renderApp';
import type { Settings } from '@/types/settings';
import type { StudyCard } from '@/types/studyCards';

/** Launches the app with `cards` stored, and opens the Study cards screen. */
export async function openCards(cards: StudyCard[], settings: Partial<Settings> = {}) {
  const db = await createTestDatabase();
  await db.insertRows('studyCards', cards);
  await db.runCommand(updateSettings, settings);
  const app = await renderApp({ db });
  await openMenuEntry('பயிற்சி அட்டை');
  return app;
}
