import { fireEvent, screen } from '@testing-library/react-native';

import { createSearchIndex } from '@/domain/search';
import { press, renderApp, typeText } from '@/test/renderApp';

jest.mock('@/domain/search', () => {
  const search = jest.requireActual('@/domain/search');
  return { ...search, createSearchIndex: jest.fn(search.createSearchIndex) };
});

// The index lasts as long as its module, so this test needs a file of its own.
test('the search index is built once, when the field is first focused', async () => {
  await renderApp();
  await press('நூலகம்', 'tab');
  expect(createSearchIndex).not.toHaveBeenCalled();

  fireEvent(screen.getByLabelText('கட்டுரைகளில் தேடுக'), 'focus');
  expect(createSearchIndex).toHaveBeenCalledTimes(1);

  await typeText('கட்டுரைகளில் தேடுக', 'அணை');
  expect(createSearchIndex).toHaveBeenCalledTimes(1);
});
