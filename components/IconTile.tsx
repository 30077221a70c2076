import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import type { ColorName } from '@/constants/themes';
import { useTheme } from '@/context/ThemeContext';

const TONES = {
  primary: { background: 'primaryContainer', foreground: 'primary' },
  accent: { background: 'accentContainer', foreground: 'onAccentContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
  header: { background: 'headerControl', foreground: 'accent' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;
export type IconTileTone = keyof typeof TONES;

interface IconTileProps {
  name: IconName;
  tone?: IconTileTone;
  size?: number;
}

export function IconTile({ name, tone = 'primary', size = 44 }: IconTileProps): ReactElement {
  const { colors, outline } = useTheme();
  const { background, foreground } = TONES[tone];
  const frame = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View style={[styles.tile, frame, outline, { backgroundColor: colors[background] }]}>
      <Icon name={name} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
