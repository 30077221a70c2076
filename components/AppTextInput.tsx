import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput } from 'react-native';

import { getFontStyle } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

export interface AppTextInputProps extends ComponentPropsWithRef<typeof TextInput> {
  maxScale?: number;
}

/** A `TextInput` with the app's font, scale and colours. */
export function AppTextInput({
  maxScale = Infinity,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, isDark, textScale } = useTheme();
  const fontStyle = getFontStyle('label', Math.min(textScale, maxScale), 'regular');
  return (
    <TextInput
      allowFontScaling={false}
      accessibilityLanguage="ta"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      {...inputProps}
      style={[fontStyle, { color: colors.text }, style]}
    />
  );
}
