import { updateSettings } from '@/database/commands/updateSettings';
import { createTestDatabase } from '@/test/database';
import { openMenuEntry, renderApp } from '@/test/renderApp';

/** Launches the app with the given rows and settings, and opens Quotes. */
export async function openQuotes({ quotes = [], shareCards = [], settings = {} } = {}) {
  const db = await createTestDatabase();
  await db.insertRows('quotes', quotes);
  await db.insertRows('shareCards', shareCards);
  await db.runCommand(updateSettings, settings);
  const app = await renderApp({ db });
  await openMenuEntry('பொன்மொழி');
  return app;
}
