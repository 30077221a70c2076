import { screen } from '@testing-library/react-native';

import {
  createAnnotatedDatabase,
  selectAnnotationTables,
  selectOrderedRefIds,
} from '@/test/annotations';
import { advanceTime } from '@/test/clock';
import { silenceErrorLog } from '@/test/console';
import type { TestDatabase } from '@/test/database';
import { buildBookmark, buildHighlight, buildNote } from '@/test/factories/annotations';
import {
  buildArticleItem,
  buildCollection,
  buildHighlightItem,
} from '@/test/factories/collections';
import { openMenuEntry, press, renderApp, typeText } from '@/test/renderApp';

const HIGHLIGHT_TEXT = 'பள்ளியில் உணவு வழங்கும்';

let db: TestDatabase;

beforeEach(async () => {
  db = await createAnnotatedDatabase({
    bookmarks: [buildBookmark({ paragraph: 9 })],
    highlights: [buildHighlight()],
    notes: [buildNote({ highlightId: 'highlight-1', text: 'test' })],
    collections: [buildCollection()],
    collectionItems: [
      buildArticleItem('kingmaker', 0),
      buildHighlightItem({ position: 1 }),
      buildArticleItem('memorials', 2),
    ],
  });
  await renderApp({ db });
  await openMenuEntry('குறிப்புகள்');
});

describe('deletion', () => {
  test('acceptance 4: a deleted highlight disappears with its note', async () => {
    await press('வண்ணத்தை நீக்கு');

    expect(screen.queryByText(HIGHLIGHT_TEXT)).toBeNull();
    expect(screen.queryByText('test')).toBeNull();
  });

  test('acceptance 4: undo within 5 s restores the highlight and its note', async () => {
    await press('வண்ணத்தை நீக்கு');
    await advanceTime(4900);

    await press('திரும்பப் பெறு');

    expect(screen.getByText(HIGHLIGHT_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('test')).toBeOnTheScreen();
  });

  test('undo is not offered after 5 s', async () => {
    await press('வண்ணத்தை நீக்கு');

    await advanceTime(5000);

    expect(screen.queryByText('திரும்பப் பெறு')).toBeNull();
  });

  test("an earlier deletion's timeout does not cancel a later undo", async () => {
    await press('அடையாளத்தை நீக்கு');
    await advanceTime(3000);
    await press('வண்ணத்தை நீக்கு');
    await advanceTime(3000);

    await press('திரும்பப் பெறு');

    expect(await selectAnnotationTables(db)).toMatchObject({
      bookmarks: [],
      notes: [{ text: 'test' }],
    });
    expect(await selectOrderedRefIds(db)).toEqual(['kingmaker', 'highlight-1', 'memorials']);
  });

  test('the second press of a double tap does not delete the next card', async () => {
    await press('அடையாளத்தை நீக்கு');
    await advanceTime(100);

    await press('வண்ணத்தை நீக்கு');

    expect(screen.getByText(HIGHLIGHT_TEXT)).toBeOnTheScreen();
  });

  test('a failure is reported and keeps the note', async () => {
    silenceErrorLog();
    db.failStatements(/DELETE FROM highlights/);

    await press('வண்ணத்தை நீக்கு');

    expect(screen.getByText(/^சேமிக்க முடியவில்லை/)).toBeOnTheScreen();
    expect(screen.getByText('test')).toBeOnTheScreen();
  });
});

describe('the note editor', () => {
  beforeEach(() => press('குறிப்பைத் திருத்து'));

  test('shows the passage and the stored text', () => {
    expect(screen.getByText(HIGHLIGHT_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText('உங்கள் குறிப்பு')).toHaveDisplayValue('test');
  });

  test('saves an edit, which the list then shows', async () => {
    await typeText('உங்கள் குறிப்பு', 'முடிவுரை');

    await press('சேமி');

    expect(screen.getByRole('button', { name: 'குறிப்பு: முடிவுரை' })).toBeOnTheScreen();
  });

  test('rejects an empty note', async () => {
    await typeText('உங்கள் குறிப்பு', '  ');

    await press('சேமி');

    expect(screen.getByText('இதை நிரப்புங்கள்.')).toBeOnTheScreen();
  });

  test('asks before discarding a draft', async () => {
    await typeText('உங்கள் குறிப்பு', 'முடிவுரை');

    await press('மூடு');

    expect(screen.getByText('எழுதியதைக் கைவிடவா?')).toBeOnTheScreen();
  });

  test('keeps the draft when saving fails', async () => {
    silenceErrorLog();
    db.failStatements(/INSERT INTO notes/);
    await typeText('உங்கள் குறிப்பு', 'முடிவுரை');

    await press('சேமி');

    expect(screen.getByLabelText('உங்கள் குறிப்பு')).toHaveDisplayValue('முடிவுரை');
  });

  test('deletes an edited note and returns to its highlight', async () => {
    await typeText('உங்கள் குறிப்பு', 'முடிவுரை');

    await press('குறிப்பை நீக்கு');

    expect(screen.getByRole('button', { name: /^வண்ணம், / })).toBeOnTheScreen();
    expect(screen.queryByText('test')).toBeNull();
  });

  test('offers an undo that works after the editor has closed', async () => {
    await press('குறிப்பை நீக்கு');

    await press('திரும்பப் பெறு');

    expect(screen.getByRole('button', { name: 'குறிப்பு: test' })).toBeOnTheScreen();
  });
});
