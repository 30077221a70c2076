import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppTextInput } from '@/components/AppTextInput';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';

interface SearchFieldProps {
  /** The placeholder and accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onFocus,
}: SearchFieldProps): ReactElement {
  return (
    <Card style={styles.field}>
      <Icon name="search" size={22} color="primary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxScale={MAX_BAR_TEXT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={22}
          color="textSecondary"
          label={COMMON_STRINGS.clearSearch}
          onPress={() => onChangeText('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
