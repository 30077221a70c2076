import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { ReaderScreen } from '@/app/reader/ReaderScreen';
import { findArticle } from '@/content/articles';
import { advanceTime } from '@/test/clock';
import { pressHardwareBack } from '@/test/device';
import {
  getRequestedScrollOffset,
  HEADER_HEIGHT,
  layOutArticle,
  PARAGRAPH_HEIGHT,
} from '@/test/reader';
import { press, renderApp, typeText } from '@/test/renderApp';

const FIELD_LABEL = 'கட்டுரைகளில் தேடுக';
const APPROXIMATE_LABEL = 'நெருங்கிய பொருத்தம்';
const MEALS_RESULT = /^மதிய உணவுத் திட்டம்,/;
const DAMS_RESULT = /^அணைகளும் பாசனமும்,/;
const DAMS_ARTICLE = findArticle('dams-and-irrigation');

async function searchLibrary(query) {
  await renderApp();
  await press('நூலகம்', 'tab');
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'focus');
  await typeText(FIELD_LABEL, query);
}

function queryCategoryHeading() {
  return screen.queryByRole('heading', { name: 'இளமைக் காலம்' });
}

test('a query in Latin letters marks the Tamil word', async () => {
  await searchLibrary('unavu');

  const result = within(screen.getByRole('button', { name: MEALS_RESULT }));
  expect(result.getAllByText('உணவுத்')[0]).toHaveStyle({ backgroundColor: '#fef08a' });
});

test('results follow the text while it is typed', async () => {
  await searchLibrary('மதிய');

  await typeText(FIELD_LABEL, 'பாசன');

  expect(screen.getByRole('button', { name: DAMS_RESULT })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: MEALS_RESULT })).toBeNull();
});

test('an English word finds its article', async () => {
  await searchLibrary('Dams');

  expect(screen.getByRole('button', { name: DAMS_RESULT })).toBeOnTheScreen();
  expect(screen.queryByText(APPROXIMATE_LABEL)).toBeNull();
});

test('the result of a misspelling is labelled approximate', async () => {
  await searchLibrary('pasanem');

  const result = within(screen.getByRole('button', { name: DAMS_RESULT }));
  expect(result.getByText(APPROXIMATE_LABEL)).toBeOnTheScreen();
});

test('a screen reader hears the outcome once typing pauses', async () => {
  await searchLibrary('அணை');
  await typeText(FIELD_LABEL, 'computer');

  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['எதுவும் கிடைக்கவில்லை']]);
});

describe('pressing a result', () => {
  const paragraphIndex = DAMS_ARTICLE.bodyTa.findIndex((text) => text.includes('பரம்பிக்குளம்'));

  beforeEach(() => searchLibrary('பரம்பிக்குளம்'));

  test('opens the Reader at the matching paragraph', async () => {
    await press(DAMS_RESULT);
    await layOutArticle();

    expect(getRequestedScrollOffset()).toBe(HEADER_HEIGHT + paragraphIndex * PARAGRAPH_HEIGHT);
  });

  test('gives the Reader the matched words', async () => {
    await press(DAMS_RESULT);

    const [{ start, end }] = screen.UNSAFE_getByType(ReaderScreen).props.route.params.matchRanges;
    expect(DAMS_ARTICLE.bodyTa[paragraphIndex].slice(start, end)).toBe('பரம்பிக்குளம்');
  });

  test('closes the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await press(DAMS_RESULT);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('keeps the query for the return from the Reader', async () => {
    await press(DAMS_RESULT);

    await pressHardwareBack();

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('பரம்பிக்குளம்');
  });
});

describe('no results', () => {
  test.each(['computer', '😀', '.*[(\\', '?!'])('%s shows the no-results state', async (query) => {
    await searchLibrary(query);

    expect(screen.getByRole('heading', { name: 'எதுவும் கிடைக்கவில்லை' })).toBeOnTheScreen();
  });

  test('a suggestion becomes the query', async () => {
    await searchLibrary('computer');

    await press('மதிய உணவு');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('மதிய உணவு');
    expect(screen.getByRole('button', { name: MEALS_RESULT })).toBeOnTheScreen();
  });
});

test('a pasted article finds itself', async () => {
  await searchLibrary(DAMS_ARTICLE.bodyTa.join('\n'));

  expect(screen.getByRole('button', { name: DAMS_RESULT })).toBeOnTheScreen();
  expect(screen.getByText('1 கட்டுரையில் உள்ளது')).toBeOnTheScreen();
});

describe('the categories', () => {
  beforeEach(() => searchLibrary('அணை'));

  test('are hidden by a query', () => {
    expect(queryCategoryHeading()).toBeNull();
  });

  test('return when the clear button is pressed', async () => {
    await press('தேடலை அழி');

    expect(queryCategoryHeading()).toBeOnTheScreen();
  });

  test("return when Android's Back is pressed", async () => {
    await pressHardwareBack();

    expect(queryCategoryHeading()).toBeOnTheScreen();
  });

  test('return when only spaces remain', async () => {
    await typeText(FIELD_LABEL, '  ');

    expect(queryCategoryHeading()).toBeOnTheScreen();
  });
});
