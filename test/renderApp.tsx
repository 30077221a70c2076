import { QueryClient } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import type { Services } from '@/services/services';
import { advanceTime, flushUpdates } from '@/test/clock';
import { createTestDatabase, type TestDatabase } from '@/test/database';
import { createTestServices } from '@/test/services';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/utils/useActionLock';

interface RenderOptions {
  /** A database that the test has filled. The default is a fresh install. */
  db?: TestDatabase;
  services?: Partial<Services>;
}

/** Launches the whole app on real SQLite, with fake services and Jest's fake clock. */
export async function renderApp(options: RenderOptions = {}) {
  const db = options.db ?? (await createTestDatabase());
  const services = { ...createTestServices(db), ...options.services };
  render(<App services={services} queryClient={new QueryClient()} />);
  await flushUpdates();
  return { db, services };
}

/** Unmounts the app. Passing the same `db` to `renderApp` afterwards is a restart. */
export async function closeApp() {
  screen.unmount();
  await flushUpdates();
}

/** Presses the last matching control, which is the one on the topmost screen or sheet. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushUpdates();
}

/** Presses a control, then waits for the double-tap timeout. */
export async function pressAndWait(name: string | RegExp) {
  await press(name);
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await flushUpdates();
}

/** Opens a feature from the centre sheet. Home or Library must be showing. */
export async function openMenuEntry(name: string) {
  await press('எல்லாப் பகுதிகளும்');
  await press(name);
}
