import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { AnnotationKind } from '@/types/annotations';

const KIND_ICONS: Record<AnnotationKind, IconName> = {
  bookmark: 'bookmark-outline',
  highlight: 'color-fill-outline',
  note: 'create-outline',
};

interface PassageSourceProps {
  kind: AnnotationKind;
  articleTitle: string;
  dateLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** The line above a passage: the kind of annotation, its article and its date. */
export function PassageSource({
  kind,
  articleTitle,
  dateLabel,
  style,
}: PassageSourceProps): ReactElement {
  const { isLargeText } = useTheme();
  const title = (
    <AppText variant="caption" weight="semibold" color="textSecondary">
      {articleTitle}
    </AppText>
  );
  return (
    <>
      <View style={[styles.row, style]}>
        <Icon name={KIND_ICONS[kind]} size={isLargeText ? 28 : 18} color="primary" />
        {!isLargeText && <View style={styles.title}>{title}</View>}
        {dateLabel !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {dateLabel}
          </AppText>
        )}
      </View>
      {isLargeText && title}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
