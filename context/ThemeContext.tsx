import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';

import { type Theme, THEMES } from '@/constants/themes';
import { MAX_TEXT_SCALE } from '@/constants/typography';
import { createRequiredContext } from '@/context/createRequiredContext';
import type { AppearanceSettings } from '@/types/settings';

/** Below this window width, divided by the text scale, Tamil labels no longer fit side by side. */
const MIN_ROW_LAYOUT_WIDTH = 290;

interface ActiveTheme extends Theme {
  /** The app's font scale multiplied by the system's, capped. 1 is 100 %. */
  textScale: number;
  /** Whether rows must become columns for their text to fit. */
  isLargeText: boolean;
  /** Whether the setting or the system asks for no animation. */
  isMotionReduced: boolean;
}

const [ThemeContext, useTheme] = createRequiredContext<ActiveTheme>('ThemeContext');
export { useTheme };

export function ThemeProvider({
  settings: { fontScale, theme, highContrast, reducedMotion },
  children,
}: PropsWithChildren<{ settings: AppearanceSettings }>): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  const isMotionReduced = useSystemReducedMotion() || reducedMotion;

  const colorScheme = theme === 'system' ? systemScheme : theme;
  const themeName = highContrast ? 'highContrast' : colorScheme;
  const textScale = Math.min((fontScale / 100) * systemFontScale, MAX_TEXT_SCALE);
  const isLargeText = width / textScale < MIN_ROW_LAYOUT_WIDTH;

  const activeTheme = useMemo(
    () => ({ ...THEMES[themeName], textScale, isLargeText, isMotionReduced }),
    [themeName, textScale, isLargeText, isMotionReduced],
  );
  return <ThemeContext value={activeTheme}>{children}</ThemeContext>;
}

function useSystemReducedMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled, console.error);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
