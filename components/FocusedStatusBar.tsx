import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Sets the status bar's icon colour while the enclosing screen is focused. */
export function FocusedStatusBar({
  hasDarkBackground,
}: {
  hasDarkBackground: boolean;
}): ReactElement | null {
  return useIsFocused() ? <StatusBar style={hasDarkBackground ? 'light' : 'dark'} /> : null;
}
