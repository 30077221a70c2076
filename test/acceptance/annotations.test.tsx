import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { addHighlight } from '@/database/commands/addHighlight';
import { updateSettings } from '@/database/commands/updateSettings';
import { createAnnotatedDatabase } from '@/test/annotations';
import { silenceErrorLog } from '@/test/console';
import {
  buildBookmark,
  buildHighlight,
  buildNote,
  locateWords,
} from '@/test/factories/annotations';
import {
  getRequestedScrollOffset,
  HEADER_HEIGHT,
  layOutArticle,
  PARAGRAPH_HEIGHT,
} from '@/test/reader';
import { openMenuEntry, press, renderApp, typeText } from '@/test/renderApp';

const ROWS = {
  bookmarks: [buildBookmark({ articleId: 'kingmaker' })],
  highlights: [buildHighlight()],
  notes: [buildNote({ highlightId: 'highlight-1', text: 'test' })],
};

async function openAnnotations(rows) {
  await renderApp({ db: await createAnnotatedDatabase(rows) });
  await openMenuEntry('குறிப்புகள்');
}

/** Returns the Tamil name of each listed card's kind. */
function getListedKinds() {
  const cards = screen.queryAllByLabelText(/^(அடையாளம்|வண்ணம்|குறிப்பு), /);
  return cards.map((card) => card.props.accessibilityLabel.split(',')[0]);
}

test('acceptance 1: a fresh install has no annotations and points to the Library', async () => {
  await openAnnotations({});
  expect(screen.getByText('இன்னும் குறிப்புகள் இல்லை')).toBeOnTheScreen();

  await press('நூலகத்துக்குச் செல்');

  expect(screen.getByRole('tab', { name: 'நூலகம்' })).toBeSelected();
});

test('an annotation of a missing article is hidden', async () => {
  await openAnnotations({ bookmarks: [buildBookmark({ articleId: 'missing' })] });

  expect(screen.getByText('இன்னும் குறிப்புகள் இல்லை')).toBeOnTheScreen();
});

test('a highlight whose text was removed is listed with its note and a notice', async () => {
  await openAnnotations({ ...ROWS, highlights: [buildHighlight({ excerpt: 'நீக்கப்பட்ட தொடர்' })] });

  expect(screen.getByText('இந்த வரிகள் இப்போது கட்டுரையில் இல்லை.')).toBeOnTheScreen();
  expect(screen.getByText('test')).toBeOnTheScreen();
});

test('overlapping highlights are listed trimmed, in their colours', async () => {
  const db = await createAnnotatedDatabase({ highlights: [buildHighlight(locateWords(1, 6))] });
  await db.runCommand(addHighlight, { ...locateWords(4, 9), colour: 'pink' });

  await renderApp({ db });
  await openMenuEntry('குறிப்புகள்');

  expect(screen.getByText('பள்ளியில் உணவு வழங்கும்')).toHaveStyle({ backgroundColor: '#fef08a' });
  expect(screen.getByText('வழக்கம் அவருடைய ஆட்சிக்கு முன்பே சில இடங்களில்')).toHaveStyle({
    backgroundColor: '#fbcfe8',
  });
});

test('a list of 5,000 notes mounts only its first cards', async () => {
  const notes = Array.from({ length: 5000 }, (_, index) => buildNote({ id: `note-${index}` }));

  await openAnnotations({ notes });

  expect(getListedKinds()).toHaveLength(8);
});

describe('a tap', () => {
  test('on a note opens the Reader at its paragraph', async () => {
    await openAnnotations(ROWS);

    await press('குறிப்பு: test');
    await layOutArticle();

    expect(getRequestedScrollOffset()).toBe(HEADER_HEIGHT + 3 * PARAGRAPH_HEIGHT);
  });

  test('on a bookmark reaches its paragraph after the font scale has changed', async () => {
    const db = await createAnnotatedDatabase({ bookmarks: [buildBookmark({ paragraph: 9 })] });
    await db.runCommand(updateSettings, { fontScale: 200 });
    await renderApp({ db });
    await openMenuEntry('குறிப்புகள்');

    await press(/^அடையாளம், /);
    await layOutArticle({ paragraphHeight: 1200 });

    expect(getRequestedScrollOffset()).toBe(HEADER_HEIGHT + 9 * 1200);
    expect(screen.getByLabelText('அடையாளம்')).toBeChecked();
  });

  test('pushes the Reader, so Back returns to the list', async () => {
    await openAnnotations(ROWS);
    await press(/^வண்ணம், /);

    await press('பின் செல்');

    expect(getListedKinds()).toEqual(['அடையாளம்', 'வண்ணம்']);
  });
});

describe('filtering', () => {
  test.each(['அடையாளம்', 'வண்ணம்', 'குறிப்பு'])('by the %s chip lists that kind', async (kind) => {
    await openAnnotations(ROWS);

    await press(kind, 'radio');

    expect(getListedKinds()).toEqual([kind]);
  });

  test('by article lists only its annotations', async () => {
    await openAnnotations(ROWS);

    await press('கட்டுரை வாரியாகப் பார்');
    await press('மதிய உணவுத் திட்டம், 1 பதிவு', 'radio');

    expect(getListedKinds()).toEqual(['வண்ணம்']);
  });

  test('by text finds a highlight through its note', async () => {
    await openAnnotations(ROWS);

    await typeText('குறிப்புகளில் தேடுக', 'TEST');

    expect(getListedKinds()).toEqual(['வண்ணம்']);
  });

  test('with no result offers to show everything', async () => {
    await openAnnotations(ROWS);
    await typeText('குறிப்புகளில் தேடுக', 'கப்பல்');

    await press('எல்லாவற்றையும் காட்டு');

    expect(getListedKinds()).toEqual(['அடையாளம்', 'வண்ணம்']);
  });
});

describe('sharing', () => {
  beforeEach(() => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  });

  test('sends the filtered annotations in reading order, with titles and notes', async () => {
    const later = buildHighlight({ id: 'highlight-0', ...locateWords(5, 6) });
    await openAnnotations({ ...ROWS, highlights: [later, buildHighlight()] });
    await press('வண்ணம்', 'radio');

    await press('பகிர்');

    expect(Share.share).toHaveBeenCalledWith({
      message: 'மதிய உணவுத் திட்டம்\n• பள்ளியில் உணவு வழங்கும்\n  குறிப்பு: test\n• அவருடைய ஆட்சிக்கு',
    });
  });

  test('reports a share sheet that fails to open', async () => {
    silenceErrorLog();
    jest.mocked(Share.share).mockRejectedValue(new Error('Failed to open share dialog'));
    await openAnnotations(ROWS);

    await press('பகிர்');

    expect(screen.getByText('பகிர முடியவில்லை. மீண்டும் முயலுங்கள்.')).toBeOnTheScreen();
  });

  test('refuses text that is too long for the share sheet', async () => {
    const text = 'கி'.repeat(2000);
    const notes = Array.from({ length: 30 }, (_, index) =>
      buildNote({ id: `note-${index}`, text }),
    );
    await openAnnotations({ notes });

    await press('பகிர்');

    expect(Share.share).not.toHaveBeenCalled();
    expect(screen.getByText(/^இவ்வளவையும் ஒரே முறையில் பகிர முடியாது/)).toBeOnTheScreen();
  });
});
