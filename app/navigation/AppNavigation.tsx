import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, useEffect, useMemo } from 'react';

import { RootStack } from '@/app/navigation/RootStack';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useTheme } from '@/context/ThemeContext';

export function AppNavigation(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, isDark],
  );

  // The native root view shows through during screen transitions and behind the keyboard.
  useEffect(() => {
    SystemUI.setBackgroundColorAsync(colors.background).catch(console.error);
  }, [colors.background]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ formatter: () => COMMON_STRINGS.appName }}
      onReady={SplashScreen.hide}
    >
      <RootStack />
    </NavigationContainer>
  );
}
