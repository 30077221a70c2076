import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, BackHandler, Dimensions } from 'react-native';

import { flushUpdates } from '@/test/clock';

const DEFAULT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const backListeners = new Set<() => boolean | null | undefined>();

function createSubscriber<Listener>(listeners: Set<Listener>) {
  return (_eventName: string, listener: Listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

/** Gives each test a foreground app on a 390 × 844 dp phone. */
export function installDeviceDoubles() {
  AppState.currentState = 'active';
  AppState.addEventListener = createSubscriber(appStateListeners);
  BackHandler.addEventListener = createSubscriber(backListeners);
  setWindow({});
}

/** Sets the window size or the system font scale. Call it before `renderApp`. */
export function setWindow(overrides: Partial<typeof DEFAULT_WINDOW>) {
  const window = { ...DEFAULT_WINDOW, ...overrides };
  Dimensions.set({ window, screen: window });
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await flushUpdates();
}

/** Backgrounds the app and returns to it at the ISO 8601 `dateTime`, without running timers. */
export async function resumeAppAt(dateTime: string) {
  await setAppState('background');
  jest.setSystemTime(new Date(dateTime));
  await setAppState('active');
}

/** Presses Android's Back button: the newest listener that returns true consumes it. */
export async function pressHardwareBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
  await flushUpdates();
}
