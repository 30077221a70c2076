import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, TextInput } from 'react-native';

import { findArticle } from '@/content/articles';
import { openCards } from '@/test/cards';
import { advanceTime, flushUpdates } from '@/test/clock';
import { silenceErrorLog } from '@/test/console';
import { resumeAppAt } from '@/test/device';
import { buildCardReview, buildStudyCard } from '@/test/factories/studyCards';
import { pressListRow } from '@/test/lists';
import { press, typeText } from '@/test/renderApp';

const CARD = buildStudyCard({ box: 4, dueDate: '2027-07-20' });

function buildCards(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildStudyCard({ id: `card-${index}`, front: `கேள்வி ${index}` }),
  );
}

async function fillNewCard(front: string, back: string) {
  await press('புதிய அட்டை');
  await typeText('கேள்வி', front);
  await typeText('விடை', back);
}

test('acceptance 1: Cards shows an empty state on a fresh install', async () => {
  await openCards([]);

  expect(screen.getByRole('heading', { name: 'இன்னும் அட்டைகள் இல்லை' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'புதிய அட்டை' })).toBeOnTheScreen();
});

describe('the due panel', () => {
  test.each([
    ['2027-07-16', 'அடுத்த பயிற்சி: நாளை'],
    ['2027-07-20', 'அடுத்த பயிற்சி: ஜூலை 20'],
  ])('gives the next due date %s when no card is due', async (dueDate, expected) => {
    await openCards([buildStudyCard({ dueDate })]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText('பயிற்சியைத் தொடங்கு')).toBeNull();
  });

  test('counts a card from midnight while the screen stays open', async () => {
    jest.setSystemTime(new Date('2027-07-19T23:59:00+05:30'));
    await openCards([CARD]);

    await advanceTime(60_000);

    expect(screen.getByText('1 அட்டை')).toBeOnTheScreen();
  });

  test('counts a card that became due in the background', async () => {
    await openCards([CARD]);

    await resumeAppAt('2027-07-20T07:00:00+05:30');

    expect(screen.getByText('1 அட்டை')).toBeOnTheScreen();
  });

  test('stops counting a card when the clock is set back a day', async () => {
    await openCards([buildStudyCard()]);

    await resumeAppAt('2027-07-14T10:00:00+05:30');

    expect(screen.getByText('அடுத்த பயிற்சி: நாளை')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('stores a trimmed card with its source article, due today', async () => {
    const { db } = await openCards([]);
    await fillNewCard(' எந்த ஆண்டு? ', '1956\n');

    await press(/^தொடர்புடைய கட்டுரை/);
    await pressListRow('sheet-list', findArticle('midday-meals').titleTa, 'radio');
    await press('சேமி');

    expect(await db.selectRows('studyCards')).toMatchObject([
      { front: 'எந்த ஆண்டு?', back: '1956', articleId: 'midday-meals', dueDate: '2027-07-15' },
    ]);
  });

  test("moves from the front to the back with the keyboard's Next key", async () => {
    await openCards([]);
    await press('புதிய அட்டை');

    fireEvent(screen.getByLabelText('கேள்வி'), 'submitEditing');

    expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe('விடை');
  });

  test('accepts 300 letters of two code points each', async () => {
    const { db } = await openCards([]);
    await fillNewCard('கி'.repeat(300), 'விடை');

    await press('சேமி');

    expect(await db.selectRows('studyCards')).toHaveLength(1);
  });

  test.each([
    ['a blank side', '  ', 'இதை நிரப்புங்கள்.'],
    ['301 letters', 'கி'.repeat(301), '300 எழுத்துகளுக்குள் சுருக்குங்கள்.'],
  ])('rejects %s', async (_name, back, message) => {
    const { db } = await openCards([]);
    await fillNewCard('எந்த ஆண்டு?', back);

    await press('சேமி');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await db.selectRows('studyCards')).toEqual([]);
  });

  test('keeps the draft when the write fails', async () => {
    silenceErrorLog();
    const { db } = await openCards([]);
    await fillNewCard('எந்த ஆண்டு?', '1956');
    db.failStatements(/INSERT INTO studyCards/);

    await press('சேமி');

    expect(screen.getByText(/^சேமிக்க முடியவில்லை/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('எந்த ஆண்டு?')).toBeOnTheScreen();
  });

  test('asks before discarding a draft', async () => {
    await openCards([]);
    await fillNewCard('எந்த ஆண்டு?', '');

    await press('மூடு');

    expect(screen.getByRole('heading', { name: 'எழுதியதைக் கைவிடவா?' })).toBeOnTheScreen();
  });

  test('keeps the schedule of an edited card', async () => {
    const { db } = await openCards([CARD]);
    await press(/^திருத்து:/);

    await typeText('விடை', 'தீரர்');
    await press('சேமி');

    expect(await db.selectRows('studyCards')).toEqual([{ ...CARD, back: 'தீரர்' }]);
  });
});

describe('the list', () => {
  test('shows a card after it is saved', async () => {
    await openCards([CARD]);
    await fillNewCard('எந்த ஆண்டு?', '1956');

    await press('சேமி');

    expect(screen.getByText('எந்த ஆண்டு?')).toBeOnTheScreen();
  });

  test('deletes a card and keeps its reviews', async () => {
    const { db } = await openCards([CARD]);
    await db.insertRows('cardReviews', [buildCardReview()]);

    await press(/^நீக்கு:/);

    expect(await db.selectRows('studyCards')).toEqual([]);
    expect(await db.selectRows('cardReviews')).toHaveLength(1);
  });

  test('restores the only card, with its schedule, on undo', async () => {
    const { db } = await openCards([CARD]);
    await press(/^நீக்கு:/);

    await press('திரும்பப் பெறு');

    expect(screen.getByText(CARD.front)).toBeOnTheScreen();
    expect(await db.selectRows('studyCards')).toEqual([CARD]);
  });

  test('deletes one card on a double tap', async () => {
    const { db } = await openCards(buildCards(2));

    await press(/^நீக்கு:/);
    await press(/^நீக்கு:/);

    expect(await db.selectRows('studyCards')).toHaveLength(1);
  });

  test('has a no-results state for a search', async () => {
    await openCards(buildCards(8));

    await typeText('அட்டைகளில் தேடுக', 'அணை');

    expect(screen.getByText('அட்டை எதுவும் கிடைக்கவில்லை')).toBeOnTheScreen();
  });

  test('loads a second page of 5,000 cards at the end of the first', async () => {
    await openCards(buildCards(5000));
    const list = screen.UNSAFE_getAllByType(FlatList).at(-1);

    fireEvent(list, 'endReached');
    await flushUpdates();

    expect(list.props.data).toHaveLength(100);
  });
});
