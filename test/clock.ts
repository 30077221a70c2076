import { act } from '@testing-library/react-native';

/** A write, its refetch and the render that follows each need a turn of their own. */
const FLUSH_TURN_COUNT = 8;

/** Runs the queued database work and the renders that follow. It advances the clock by 8 ms. */
export async function flushUpdates() {
  for (let turn = 0; turn < FLUSH_TURN_COUNT; turn++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await flushUpdates();
}
