import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { updateSettings } from '@/database/commands/updateSettings';
import { createTestDatabase } from '@/test/database';
import { setWindow } from '@/test/device';
import { openMenuEntry, press, renderApp } from '@/test/renderApp';
import type { Settings } from '@/types/settings';

/** A caption on Home, which is 14 dp at 100 %. */
const CAPTION = '5 கேள்விகள்';

async function renderAppWithSettings(settings: Partial<Settings>) {
  const db = await createTestDatabase();
  await db.runCommand(updateSettings, settings);
  await renderApp({ db });
}

async function setSystemReducedMotion(isEnabled: boolean) {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isEnabled);
  const subscriptions = jest
    .mocked(AccessibilityInfo.addEventListener)
    .mock.calls.filter(([eventName]) => eventName === 'reduceMotionChanged');
  await act(async () => subscriptions.forEach(([, listener]) => listener(isEnabled)));
}

function getScreenAnimation() {
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.stackAnimation;
}

describe('the text scale', () => {
  test("is the app's scale multiplied by the system's", async () => {
    setWindow({ fontScale: 1.25 });

    await renderAppWithSettings({ fontScale: 160 });

    expect(screen.getByText(CAPTION)).toHaveStyle({ fontSize: 28 });
  });

  test('is capped at 250 %', async () => {
    setWindow({ fontScale: 2 });

    await renderAppWithSettings({ fontScale: 200 });

    expect(screen.getByText(CAPTION)).toHaveStyle({ fontSize: 35 });
  });

  test('is not applied a second time by the platform', async () => {
    await renderApp();

    expect(screen.getByText(CAPTION)).toHaveProp('allowFontScaling', false);
  });
});

const FULL_MOTION = { screen: 'default', modal: 'slide_from_bottom', sheetReduceMotion: 'never' };
const NO_MOTION = { screen: 'none', modal: 'none', sheetReduceMotion: 'always' };

describe.each([
  { isSettingOn: false, isSystemOn: false, expected: FULL_MOTION },
  { isSettingOn: true, isSystemOn: false, expected: NO_MOTION },
  { isSettingOn: false, isSystemOn: true, expected: NO_MOTION },
])(
  'with reduced motion $isSettingOn in the app and $isSystemOn in the system',
  ({ isSettingOn, isSystemOn, expected }) => {
    beforeEach(async () => {
      await setSystemReducedMotion(isSystemOn);
      await renderAppWithSettings({ reducedMotion: isSettingOn });
    });

    test(`a pushed screen has the animation ${expected.screen}`, async () => {
      await openMenuEntry('தொகுப்புகள்');

      expect(getScreenAnimation()).toBe(expected.screen);
    });

    test(`a modal screen has the animation ${expected.modal}`, async () => {
      await openMenuEntry('தொகுப்புகள்');
      await press('புதிய தொகுப்பு');

      expect(getScreenAnimation()).toBe(expected.modal);
    });

    test(`a sheet ${expected.sheetReduceMotion} reduces its motion`, async () => {
      await press('எல்லாப் பகுதிகளும்');

      const { overrideReduceMotion } = screen.UNSAFE_getByType(BottomSheet).props;
      expect(overrideReduceMotion).toBe(expected.sheetReduceMotion);
    });
  },
);

test('reduced motion follows a system change without a restart', async () => {
  await setSystemReducedMotion(false);
  await renderApp();

  await setSystemReducedMotion(true);
  await openMenuEntry('தொகுப்புகள்');

  expect(getScreenAnimation()).toBe('none');
});
