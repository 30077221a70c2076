import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { findArticle } from '@/content/articles';
import { MILESTONES } from '@/content/milestones';
import { updateSettings } from '@/database/commands/updateSettings';
import { advanceTime } from '@/test/clock';
import { createTestDatabase } from '@/test/database';
import { fireLayout } from '@/test/layout';
import { openMenuEntry, press, renderApp } from '@/test/renderApp';

const MILESTONE = MILESTONES.find(({ id }) => id === '1954-chief-minister');
const DECADE_HEIGHT = 500;

async function mountAllDecades() {
  while (!screen.queryByText(MILESTONES.at(-1).captionTa)) await advanceTime(32);
  screen.getAllByTestId('decade').forEach((decade) => fireLayout(decade, DECADE_HEIGHT));
}

async function openTimeline(settings = {}) {
  const db = await createTestDatabase();
  await db.runCommand(updateSettings, settings);
  await renderApp({ db });
  await openMenuEntry('காலக்கோடு');
  await mountAllDecades();
}

function toggleMilestone(milestoneId = MILESTONE.id) {
  const { year, captionTa } = MILESTONES.find(({ id }) => id === milestoneId);
  return press(`${year}, ${captionTa}`);
}

function scrollTimeline(y: number) {
  fireEvent.scroll(screen.getByTestId('timeline'), { nativeEvent: { contentOffset: { y } } });
}

function getSelectedChip() {
  return screen.getByRole('radio', { checked: true });
}

test('acceptance 12: a milestone expands with no animation under reduced motion', async () => {
  await openTimeline({ fontScale: 200, highContrast: true, reducedMotion: true });

  await toggleMilestone();

  expect(screen.getByText(MILESTONE.detailTa)).toBeVisible();
  expect(screen.queryByTestId('height-transition')).toBeNull();
});

describe('a milestone', () => {
  test('expands with a transition to the height of its details', async () => {
    await openTimeline();

    await toggleMilestone();
    fireLayout(screen.getByText(MILESTONE.detailTa), 320);

    expect(screen.getByTestId('height-transition')).toHaveStyle({
      height: 320,
      transitionProperty: 'height',
    });
  });

  test('collapses on a second press', async () => {
    await openTimeline();
    await toggleMilestone();
    fireLayout(screen.getByText(MILESTONE.detailTa), 320);

    await toggleMilestone();
    await advanceTime(220);

    expect(screen.queryByText(MILESTONE.detailTa)).toBeNull();
  });

  test.each([
    ['1903-birth', '1903 ஜூலை 15'],
    ['1954-chief-minister', '1954 ஏப்ரல் 13 · வயது 50'],
    ['1942-quit-india', '1942 ஆகஸ்ட் · வயது 39'],
    ['1952-lok-sabha', '1952 · வயது 48 அல்லது 49'],
    ['2000-kanyakumari-memorial', '2000 அக்டோபர் 2'],
  ])('%s shows its date and age as "%s"', async (milestoneId, expected) => {
    await openTimeline();

    await toggleMilestone(milestoneId);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('links to its article', async () => {
    await openTimeline();
    await toggleMilestone();

    await press(/^கட்டுரையைப் படிக்க/);

    const { titleTa } = findArticle(MILESTONE.articleId);
    expect(screen.getByRole('heading', { name: titleTa })).toBeOnTheScreen();
  });
});

describe('a decade chip', () => {
  test('jumps past an expanded earlier decade to the start of its own', async () => {
    await openTimeline();
    fireLayout(screen.getAllByTestId('decade')[0], 820);

    await press('1920', 'radio');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 1320, animated: true });
  });

  test('pressed before its decade is mounted completes the jump afterwards', async () => {
    await renderApp();
    await openMenuEntry('காலக்கோடு');

    await press('1950', 'radio');
    await mountAllDecades();
    await advanceTime(16);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 2500, animated: true });
  });

  test('jumps without animation under reduced motion', async () => {
    await openTimeline({ reducedMotion: true });

    await press('1920', 'radio');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 1000, animated: false });
  });

  test('is selected when its decade is scrolled to the top', async () => {
    await openTimeline();

    scrollTimeline(2100);

    expect(getSelectedChip()).toHaveTextContent('1940');
  });

  test('stays selected while its jump passes other decades', async () => {
    await openTimeline();
    await press('1950', 'radio');

    scrollTimeline(1100);

    expect(getSelectedChip()).toHaveTextContent('1950');
  });

  test('follows the scroll again once the jump has arrived', async () => {
    await openTimeline();
    await press('1950', 'radio');

    scrollTimeline(2500);
    scrollTimeline(1100);

    expect(getSelectedChip()).toHaveTextContent('1920');
  });

  test('follows a drag that interrupts the jump', async () => {
    await openTimeline();
    await press('1950', 'radio');

    fireEvent(screen.getByTestId('timeline'), 'scrollBeginDrag');
    scrollTimeline(1100);

    expect(getSelectedChip()).toHaveTextContent('1920');
  });
});
