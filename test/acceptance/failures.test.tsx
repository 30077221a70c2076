import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ARTICLES } from '@/content/articles';
import { silenceErrorLog } from '@/test/console';
import { createTestDatabase } from '@/test/database';
import { openMenuEntry, press, renderApp } from '@/test/renderApp';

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

test('a link to a removed article offers the Library', async () => {
  await renderApp();
  const articleId = jest.replaceProperty(ARTICLES[0], 'id', 'removed');

  await press(FIRST_ARTICLE_BUTTON);
  articleId.restore();

  expect(screen.getByText('இந்தக் கட்டுரை இப்போது இல்லை')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'நூலகத்துக்குச் செல்' })).toBeOnTheScreen();
});

describe('a quiz that fails to start', () => {
  const FAILURE_TITLE = 'சவாலைத் தொடங்க முடியவில்லை';

  beforeEach(async () => {
    const { db } = await renderApp();
    await openMenuEntry('வினாடி வினா');
    db.failStatements(/INSERT INTO activeQuizzes/);
    await press('விடையளிக்கத் தொடங்கு');
  });

  test('shows its own message, with no toast over it', () => {
    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(/^சேமிக்க முடியவில்லை/)).toBeNull();
  });

  test('is announced', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(FAILURE_TITLE);
  });
});
