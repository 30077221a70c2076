import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { BadgeCelebration } from '@/app/achievements/BadgeCelebration';
import { RootStack } from '@/app/navigation/RootStack';
import { TimedQuizMonitor } from '@/app/quiz/TimedQuizMonitor';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useTheme } from '@/context/ThemeContext';

export function AppNavigation(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [routeName, setRouteName] = useState<string>();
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

  function updateRouteName(): void {
    setRouteName(navigationRef.getCurrentRoute()?.name);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ formatter: () => COMMON_STRINGS.appName }}
      onReady={() => {
        SplashScreen.hide();
        updateRouteName();
      }}
      onStateChange={updateRouteName}
    >
      <RootStack />
      <TimedQuizMonitor />
      <BadgeCelebration routeName={routeName} />
    </NavigationContainer>
  );
}
