import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/clock';
import { fireLayout, VIEWPORT_HEIGHT, VIEWPORT_WIDTH } from '@/test/layout';
import { press } from '@/test/renderApp';

const CONTENT_HEIGHT = 3000;
const BATCH_INTERVAL_MS = 50;
const MAX_BATCH_COUNT = 10;

/** Reports a size to a virtualized list, waits until it mounts the row `name`, and presses it. */
export async function pressListRow(listTestId: string, name: string | RegExp, role = 'button') {
  const list = screen.getByTestId(listTestId);
  fireLayout(list, VIEWPORT_HEIGHT);
  fireEvent(list, 'contentSizeChange', VIEWPORT_WIDTH, CONTENT_HEIGHT);
  for (let batch = 0; batch < MAX_BATCH_COUNT; batch++) {
    if (screen.queryByRole(role, { name })) return press(name, role);
    await advanceTime(BATCH_INTERVAL_MS);
  }
  throw new Error(`No ${role} named ${name} mounted within ${MAX_BATCH_COUNT} batches`);
}
