import { fireEvent, screen } from '@testing-library/react-native';

import { findArticle } from '@/content/articles';
import { BUNDLED_QUOTES } from '@/content/quotes';
import { flushUpdates } from '@/test/clock';
import { silenceErrorLog } from '@/test/console';
import { buildSavedQuote } from '@/test/factories/quotes';
import { openQuotes } from '@/test/quotes';
import { press, pressAndWait } from '@/test/renderApp';

const SAVED_QUOTE = buildSavedQuote({ textTa: 'பசி நீங்கியது', articleId: 'midday-meals' });
const SUBJECT_CREDIT = 'காமராசரின் கருத்து';

function getCredits() {
  return screen.queryAllByText(/ கருத்து$/).map((credit) => credit.props.children);
}

describe('a bundled quote', () => {
  test('is shown with its context', async () => {
    await openQuotes();

    expect(screen.getByText(BUNDLED_QUOTES[0].textTa)).toBeOnTheScreen();
    expect(screen.getByText(BUNDLED_QUOTES[0].contextTa)).toBeOnTheScreen();
  });

  test('is declared a paraphrase', async () => {
    await openQuotes();

    expect(screen.getByText(/பேசிய அதே சொற்கள் அல்ல/)).toBeOnTheScreen();
  });

  test('cannot be deleted', async () => {
    await openQuotes();

    expect(screen.queryByRole('button', { name: /நீக்கு/ })).toBeNull();
  });
});

describe('the filter', () => {
  test('for the subject lists no other speaker', async () => {
    await openQuotes();

    await press('காமராசர்', 'radio');

    expect(new Set(getCredits())).toEqual(new Set([SUBJECT_CREDIT]));
  });

  test('for other speakers leaves the subject out', async () => {
    await openQuotes();

    await press('மற்றவர்கள்', 'radio');

    expect(getCredits()).toContain('தந்தை பெரியாரின் கருத்து');
    expect(getCredits()).not.toContain(SUBJECT_CREDIT);
  });

  test('for saved passages leaves the bundled quotes out', async () => {
    await openQuotes({ quotes: [SAVED_QUOTE] });

    await press('சேமித்தவை', 'radio');

    expect(screen.getByText('பசி நீங்கியது')).toBeOnTheScreen();
    expect(getCredits()).toEqual([]);
  });

  test('for saved passages leads to the Library when there are none', async () => {
    await openQuotes();

    await press('சேமித்தவை', 'radio');
    await press('நூலகத்துக்குச் செல்');

    expect(screen.getByRole('tab', { name: 'நூலகம்' })).toBeSelected();
  });
});

describe('a saved passage', () => {
  test('is credited to its article', async () => {
    await openQuotes({ quotes: [SAVED_QUOTE] });

    expect(screen.getByText('கட்டுரை: மதிய உணவுத் திட்டம்')).toBeOnTheScreen();
  });

  test('without an article is credited to nobody', async () => {
    await openQuotes({ quotes: [{ ...SAVED_QUOTE, articleId: null }] });

    expect(screen.getByText('சேமித்த வரிகள்')).toBeOnTheScreen();
  });

  test('is hidden while its article is missing from the content', async () => {
    await openQuotes({ quotes: [{ ...SAVED_QUOTE, articleId: 'removed-article' }] });

    expect(screen.queryByText('பசி நீங்கியது')).toBeNull();
  });

  test('links to its article', async () => {
    await openQuotes({ quotes: [SAVED_QUOTE] });

    fireEvent.press(screen.getAllByRole('button', { name: 'கட்டுரை' })[0]);
    await flushUpdates();

    expect(screen.getByLabelText(findArticle('midday-meals').bodyTa[0])).toBeOnTheScreen();
  });

  test('is deleted after confirmation', async () => {
    await openQuotes({ quotes: [SAVED_QUOTE] });

    await pressAndWait('சேமித்த வரிகளை நீக்கு');
    await press('நீக்கு');

    expect(screen.getByText('வரிகள் நீக்கப்பட்டன')).toBeOnTheScreen();
    expect(screen.queryByText('பசி நீங்கியது')).toBeNull();
  });

  test('is kept when a double tap reaches the confirmation button', async () => {
    const { db } = await openQuotes({ quotes: [SAVED_QUOTE] });

    await press('சேமித்த வரிகளை நீக்கு');
    await press('நீக்கு');

    expect(await db.selectRows('quotes')).toHaveLength(1);
  });

  test('is kept when the confirmation is cancelled', async () => {
    const { db } = await openQuotes({ quotes: [SAVED_QUOTE] });

    await pressAndWait('சேமித்த வரிகளை நீக்கு');
    await press('வேண்டாம்');

    expect(await db.selectRows('quotes')).toEqual([SAVED_QUOTE]);
  });

  test('stays listed, with an error, when its deletion fails', async () => {
    silenceErrorLog();
    const { db } = await openQuotes({ quotes: [SAVED_QUOTE] });
    db.failStatements(/DELETE FROM quotes/);

    await pressAndWait('சேமித்த வரிகளை நீக்கு');
    await press('நீக்கு');

    expect(screen.getByText(/^சேமிக்க முடியவில்லை/)).toBeOnTheScreen();
    expect(screen.getByText('பசி நீங்கியது')).toBeOnTheScreen();
  });
});
