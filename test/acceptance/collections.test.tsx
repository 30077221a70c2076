import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createAnnotatedDatabase, selectOrderedRefIds } from '@/test/annotations';
import type { TestDatabase } from '@/test/database';
import { buildHighlight, buildNote } from '@/test/factories/annotations';
import {
  buildArticleItem,
  buildCollection,
  buildHighlightItem,
} from '@/test/factories/collections';
import { pressListRow } from '@/test/lists';
import {
  getRequestedScrollOffset,
  HEADER_HEIGHT,
  layOutArticle,
  openArticle,
  PARAGRAPH_HEIGHT,
} from '@/test/reader';
import { openMenuEntry, press, pressAndWait, renderApp, typeText } from '@/test/renderApp';

const DUPLICATE_NAME_ERROR = /^இந்தப் பெயர் ஏற்கெனவே உள்ளது/;

async function createCollection(name: string) {
  await press('புதிய தொகுப்பு');
  await typeText('தொகுப்பின் பெயர்', name);
  await press('சேமி');
}

describe('a fresh install', () => {
  beforeEach(async () => {
    await renderApp();
    await openMenuEntry('தொகுப்புகள்');
  });

  test('acceptance 1: has no collections', () => {
    expect(screen.getByText('இன்னும் தொகுப்புகள் இல்லை')).toBeOnTheScreen();
  });

  test('lists a new collection with its count', async () => {
    await createCollection('Reforms');

    expect(screen.getByRole('button', { name: 'Reforms, 0 பதிவுகள்' })).toBeOnTheScreen();
  });

  test('acceptance 5: rejects a second collection with the same name', async () => {
    await createCollection('Reforms');

    await createCollection('Reforms');

    expect(screen.getByText(DUPLICATE_NAME_ERROR)).toBeOnTheScreen();
  });

  test('clears the duplicate error when the name changes', async () => {
    await createCollection('Reforms');
    await createCollection('Reforms');

    await typeText('தொகுப்பின் பெயர்', 'Reforms 2');

    expect(screen.queryByText(DUPLICATE_NAME_ERROR)).toBeNull();
  });
});

describe('a collection', () => {
  let db: TestDatabase;

  beforeEach(async () => {
    db = await createAnnotatedDatabase({
      highlights: [buildHighlight()],
      notes: [buildNote({ highlightId: 'highlight-1', text: 'test' })],
      collections: [buildCollection()],
      collectionItems: [buildArticleItem('midday-meals', 0), buildHighlightItem({ position: 1 })],
    });
    await renderApp({ db });
    await openMenuEntry('தொகுப்புகள்');
    await press('பேச்சு, 2 பதிவுகள்');
  });

  test('opens a highlight at its paragraph', async () => {
    await press('பள்ளியில் உணவு வழங்கும்');
    await layOutArticle();

    expect(getRequestedScrollOffset()).toBe(HEADER_HEIGHT + 3 * PARAGRAPH_HEIGHT);
  });

  test('moves its last item up', async () => {
    await press('மேலே நகர்த்து');

    expect(await selectOrderedRefIds(db)).toEqual(['highlight-1', 'midday-meals']);
  });

  test('disables the moves past its ends', () => {
    expect(screen.getAllByRole('button', { name: 'மேலே நகர்த்து' })[0]).toBeDisabled();
    expect(screen.getAllByRole('button', { name: 'கீழே நகர்த்து' })[1]).toBeDisabled();
  });

  test('has a lower count in the list after a removal', async () => {
    await press('தொகுப்பிலிருந்து நீக்கு');

    await press('பின் செல்');

    expect(screen.getByRole('button', { name: 'பேச்சு, 1 பதிவு' })).toBeOnTheScreen();
  });

  test('gets a removed item back on undo', async () => {
    await press('தொகுப்பிலிருந்து நீக்கு');

    await press('திரும்பப் பெறு');

    expect(screen.getByText('பள்ளியில் உணவு வழங்கும்')).toBeOnTheScreen();
  });

  test('appends an article that is unchecked and checked again', async () => {
    await press('கட்டுரைகளைச் சேர்');

    await pressListRow('sheet-list', 'மதிய உணவுத் திட்டம்', 'checkbox');
    await pressListRow('sheet-list', 'மதிய உணவுத் திட்டம்', 'checkbox');

    expect(await selectOrderedRefIds(db)).toEqual(['highlight-1', 'midday-meals']);
  });

  test('shows its new name after a rename', async () => {
    await press('பெயரை மாற்று');
    await typeText('தொகுப்பின் பெயர்', 'தேர்வு');

    await press('சேமி');

    expect(screen.getByRole('heading', { name: 'தேர்வு' })).toBeOnTheScreen();
  });

  test('is deleted after a confirmation, and its highlight is kept', async () => {
    await pressAndWait('தொகுப்பை நீக்கு');

    await press('நீக்கு');

    expect(screen.getByText('இன்னும் தொகுப்புகள் இல்லை')).toBeOnTheScreen();
    expect(await db.selectRows('highlights')).toHaveLength(1);
  });

  test('is shared as a numbered outline with titles and notes', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await press('பகிர்');

    expect(Share.share).toHaveBeenCalledWith({
      message: [
        'பேச்சு',
        '',
        '1. மதிய உணவுத் திட்டம்',
        '',
        '2. பள்ளியில் உணவு வழங்கும்',
        '  (மதிய உணவுத் திட்டம்)',
        '  குறிப்பு: test',
      ].join('\n'),
    });
  });
});

describe('the collection picker', () => {
  beforeEach(async () => {
    const db = await createAnnotatedDatabase({
      collections: [buildCollection(), buildCollection({ id: 'collection-2', name: 'தேர்வு' })],
      collectionItems: [buildArticleItem('midday-meals', 0)],
    });
    await renderApp({ db });
    await openArticle('midday-meals');
    await press('மேலும்');
    await press('கட்டுரையைத் தொகுப்பில் சேர்');
  });

  test('adds the article to an unchecked collection', async () => {
    await press('தேர்வு, 0 பதிவுகள்', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'தேர்வு, 1 பதிவு' })).toBeChecked();
  });

  test('removes the article from a checked collection', async () => {
    await press('பேச்சு, 1 பதிவு', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'பேச்சு, 0 பதிவுகள்' })).not.toBeChecked();
  });

  test('creates a collection with the article in it', async () => {
    await createCollection('Reforms');

    expect(screen.getByRole('checkbox', { name: 'Reforms, 1 பதிவு' })).toBeChecked();
  });
});
