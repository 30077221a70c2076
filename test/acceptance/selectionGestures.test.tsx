import { act, fireEvent, screen } from '@testing-library/react-native';

import { THEMES } from '@/constants/themes';
import { advanceTime } from '@/test/clock';
import { setWindow } from '@/test/device';
import {
  fireGesture,
  layOutWords,
  listMarkedWordIndexes,
  openArticle,
  scrollToParagraph,
  selectWords,
  tapWord,
} from '@/test/reader';
import { renderApp } from '@/test/renderApp';

function listSelectedWordIndexes() {
  return listMarkedWordIndexes(0, THEMES.light.colors.selection);
}

function dragHandle(edge: 'start' | 'end', translationX: number) {
  return fireGesture(`selection-${edge}-drag`, [{ translationX: 0 }, { translationX }]);
}

beforeEach(async () => {
  await renderApp();
  await openArticle('midday-meals');
});

test('a long press that drifts over the edge of its word selects only that word', async () => {
  layOutWords(0);

  await fireGesture('paragraph-0-drag', [{ x: 198 }, { x: 204 }]);

  expect(listSelectedWordIndexes()).toEqual([1]);
});

test('a width change clears the selection', async () => {
  await selectWords(0, 2, 3);

  await act(async () => setWindow({ width: 600 }));

  expect(screen.queryByTestId('selection-panel')).toBeNull();
});

describe('a handle', () => {
  beforeEach(() => selectWords(0, 2, 3));

  test.each([
    ['start', -4],
    ['end', 4],
  ] as const)('at the %s ignores a drift of %d dp', async (edge, translationX) => {
    await dragHandle(edge, translationX);

    expect(listSelectedWordIndexes()).toEqual([2, 3]);
  });

  test('extends the selection to the word that it is dragged onto', async () => {
    await dragHandle('end', 40);

    expect(listSelectedWordIndexes()).toEqual([2, 3, 4]);
  });

  test('selects backwards once it passes the other handle', async () => {
    await dragHandle('end', -350);

    expect(listSelectedWordIndexes()).toEqual([0, 1, 2]);
  });
});

describe('after a fling begins', () => {
  beforeEach(async () => {
    await selectWords(0, 2, 3);
    fireEvent(screen.getByTestId('article-scroll-view'), 'scrollEndDrag');
    await advanceTime(60);
    await scrollToParagraph(0);
    await advanceTime(60);
  });

  test('a tap that stops it keeps the selection', async () => {
    await tapWord(0, 4);

    expect(listSelectedWordIndexes()).toEqual([2, 3]);
  });

  test('a long press that stops it keeps the selection', async () => {
    await selectWords(0, 6, 6);

    expect(listSelectedWordIndexes()).toEqual([2, 3]);
  });

  test('a tap after it has ended extends the selection', async () => {
    await advanceTime(200);

    await tapWord(0, 4);

    expect(listSelectedWordIndexes()).toEqual([2, 3, 4]);
  });
});
