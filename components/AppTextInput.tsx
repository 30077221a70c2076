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
  // With a line height, a single-line iOS field draws its text off centre and wraps it out of view.
  const lineHeight = inputProps.multiline ? fontStyle.lineHeight : undefined;
  return (
    <TextInput
      allowFontScaling={false}
      accessibilityLanguage="ta"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      {...inputProps}
      style={[fontStyle, { lineHeight, color: colors.text }, style]}
    />
  );
}
