import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppTextInput, type AppTextInputProps } from '@/components/AppTextInput';
import { RADII, SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useTheme } from '@/context/ThemeContext';
import { countLetters } from '@/utils/text';
import { useAnnouncement } from '@/utils/useAnnouncement';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  value: string;
  /** The limit in grapheme clusters. Longer text is kept and reported, never truncated. */
  maxLetters: number;
  /** Whether the user has tried to save, after which an empty value is reported. */
  isSubmitted: boolean;
  /** An error that the length rules cannot detect, such as a duplicate name. */
  error?: string;
}

/** A required text field with its label, letter counter and error. */
export function TextField({
  label,
  value,
  maxLetters,
  isSubmitted,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const letterCount = countLetters(value);
  const message = getLengthError(letterCount, maxLetters, isSubmitted) ?? error;
  const validBorderColor = isFocused ? colors.primary : colors.controlBorder;

  useAnnouncement(message);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label">{label}</AppText>
        <AppText color={letterCount > maxLetters ? 'error' : 'textSecondary'}>
          {`${letterCount} / ${maxLetters}`}
        </AppText>
      </View>
      <AppTextInput
        aria-label={label}
        value={value}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            backgroundColor: colors.surface,
            borderColor: message ? colors.error : validBorderColor,
          },
          style,
        ]}
      />
      {message !== undefined && <AppText color="error">{message}</AppText>}
    </View>
  );
}

function getLengthError(
  letterCount: number,
  maxLetters: number,
  isSubmitted: boolean,
): string | undefined {
  if (letterCount > maxLetters) return COMMON_STRINGS.formatTextTooLong(maxLetters);
  if (letterCount === 0 && isSubmitted) return COMMON_STRINGS.textRequired;
  return undefined;
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.control,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Past maxHeight the input scrolls itself, which keeps the cursor above the keyboard.
  multiline: { minHeight: 120, maxHeight: 220, textAlignVertical: 'top' },
});
