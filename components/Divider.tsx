import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ alignSelf: 'stretch', height: 1, backgroundColor: colors.border }} />;
}
