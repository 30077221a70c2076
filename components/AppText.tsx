import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/themes';
import { type FontWeight, getFontStyle, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Caps the text scale, for text whose container cannot grow or scroll. */
  maxScale?: number;
}

/** All interface text. It applies the font and the combined scale, so native scaling is off. */
export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  maxScale = Infinity,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, textScale } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      textBreakStrategy="simple"
      accessibilityLanguage="ta"
      {...textProps}
      style={[
        getFontStyle(variant, Math.min(textScale, maxScale), weight),
        { color: colors[color], textAlign: align, maxWidth: '100%' },
        style,
      ]}
    />
  );
}
