import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openMenuEntry, press, renderApp } from '@/test/renderApp';

const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const NAVIGATION_BAR_HEIGHT = 48;

function getScreenFrame() {
  return screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType('View');
}

/** Emits the iOS event and the Android event. `screenY` is the top edge of the keyboard. */
async function emitKeyboardEvents(transition: 'Show' | 'Hide', screenY: number) {
  await act(async () => {
    DeviceEventEmitter.emit(`keyboardWill${transition}`, { endCoordinates: { screenY } });
    DeviceEventEmitter.emit(`keyboardDid${transition}`, { endCoordinates: { screenY } });
  });
}

beforeEach(async () => {
  jest
    .mocked(useSafeAreaInsets)
    .mockReturnValue({ top: 24, right: 0, bottom: NAVIGATION_BAR_HEIGHT, left: 0 });
  await renderApp();
  await openMenuEntry('தொகுப்புகள்');
  await press('புதிய தொகுப்பு');
  fireEvent(getScreenFrame(), 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: WINDOW_FRAME },
  });
  await emitKeyboardEvents('Show', WINDOW_FRAME.height - 300);
});

test("the footer rises by the keyboard's height less the bottom inset", () => {
  expect(getScreenFrame()).toHaveStyle({ paddingBottom: 252 });
});

test('no padding remains after the keyboard closes', async () => {
  await emitKeyboardEvents('Hide', WINDOW_FRAME.height - NAVIGATION_BAR_HEIGHT);

  expect(getScreenFrame()).toHaveStyle({ paddingBottom: 0 });
});
