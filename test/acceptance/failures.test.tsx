import { screen } from '@testing-library/react-native';

import { silenceErrorLog } from '@/test/console';
import { createTestDatabase } from '@/test/database';
import { press, renderApp } from '@/test/renderApp';

const FIRST_ARTICLE_BUTTON = 'முதல் கட்டுரையில் தொடங்குங்கள்';

beforeEach(silenceErrorLog);

test('a database that fails to open can be retried', async () => {
  const db = await createTestDatabase();
  db.failStatements(/PRAGMA/);
  await renderApp({ db });
  expect(screen.getByText('உங்கள் தரவைத் திறக்க முடியவில்லை')).toBeOnTheScreen();

  db.clearFaults();
  await press('மீண்டும் முயல்க');

  expect(screen.getByText(FIRST_ARTICLE_BUTTON)).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const db = await createTestDatabase();
  await db.connection.execAsync('PRAGMA user_version = 99');

  await renderApp({ db });

  expect(screen.getByText('செயலியைப் புதுப்பியுங்கள்')).toBeOnTheScreen();
});

test('a database that cannot be written still opens for reading', async () => {
  const db = await createTestDatabase();
  db.failStatements(/BEGIN/);

  await renderApp({ db });

  expect(screen.getByText(FIRST_ARTICLE_BUTTON)).toBeOnTheScreen();
});

test('a screen that fails to render recovers on retry', async () => {
  const { db } = await renderApp();
  db.failStatements(/FROM readingProgress WHERE articleId/);
  await press(FIRST_ARTICLE_BUTTON);
  expect(screen.getByText('இந்தப் பக்கத்தைக் காட்ட முடியவில்லை')).toBeOnTheScreen();

  db.clearFaults();
  await press('மீண்டும் முயல்க');

  expect(screen.getByTestId('article-scroll-view')).toBeOnTheScreen();
});

test('a failed settings write is reported and reverted', async () => {
  const { db } = await renderApp();
  await press(FIRST_ARTICLE_BUTTON);
  await press('எழுத்தின் அளவு');
  db.failStatements(/INTO settings/);

  await press('அதிக நிற வேறுபாடு', 'switch');

  expect(screen.getAllByText(/^சேமிக்க முடியவில்லை/)).not.toHaveLength(0);
  expect(screen.getByRole('switch', { name: 'அதிக நிற வேறுபாடு' })).not.toBeChecked();
});
