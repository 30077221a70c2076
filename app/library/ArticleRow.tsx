import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import { useTheme } from '@/context/ThemeContext';
import type { Article } from '@/types/content';
import type { ReadingProgress } from '@/types/reading';

interface ArticleRowProps {
  article: Article;
  progress?: ReadingProgress;
}

export const ArticleRow = memo(function ArticleRow({
  article,
  progress,
}: ArticleRowProps): ReactElement {
  const navigation = useNavigation();
  const { colors, outline, isLargeText } = useTheme();
  const percent = progress?.percent ?? 0;
  const isCompleted = Boolean(progress?.completedAt);
  const minutesLabel = COMMON_STRINGS.formatMinutes(article.readMinutes);
  const percentLabel = COMMON_STRINGS.formatPercent(percent);
  const label = `${article.titleTa}, ${minutesLabel}, ${percentLabel}`;
  const markerColor = isCompleted ? colors.primary : colors.primaryContainer;

  return (
    <Touchable
      aria-label={isCompleted ? `${label}, ${LIBRARY_STRINGS.completed}` : label}
      onPress={() => navigation.navigate('Reader', { articleId: article.id })}
      style={[styles.row, !isLargeText && styles.horizontal]}
    >
      <View style={[styles.marker, outline, { backgroundColor: markerColor }]}>
        {isCompleted ? (
          <Icon name="checkmark" size={20} color="onPrimary" />
        ) : (
          <AppText variant="label" color="onPrimaryContainer" maxScale={1}>
            {article.order}
          </AppText>
        )}
      </View>
      <View style={!isLargeText && styles.fill}>
        <AppText variant="label">{article.titleTa}</AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {minutesLabel}
          </AppText>
          <View style={styles.progress}>
            <ProgressBar percent={percent} label={percentLabel} />
          </View>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { columnGap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  marker: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  fill: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  progress: { flexGrow: 1, flexBasis: 120 },
});
