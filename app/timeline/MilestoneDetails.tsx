import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FittedText } from '@/components/FittedText';
import { Icon } from '@/components/Icon';
import { Cover } from '@/components/illustrations/Cover';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { TIMELINE_STRINGS } from '@/constants/strings/timeline';
import { findArticle } from '@/content/articles';
import { SUBJECT } from '@/content/subject';
import { useTheme } from '@/context/ThemeContext';
import { getAgeRange, getEarliestDate } from '@/domain/timeline';
import type { Milestone } from '@/types/content';
import { formatDate } from '@/utils/date';

export function MilestoneDetails({ milestone }: { milestone: Milestone }): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const article = findArticle(milestone.articleId);
  return (
    <View style={styles.details}>
      <AppText color="textSecondary">
        {formatDateAndAge(milestone, isLargeText ? '\n' : ' · ')}
      </AppText>
      {article && <Cover scene={article.cover} style={styles.cover} />}
      <FittedText weight="regular" isInCard>
        {milestone.detailTa}
      </FittedText>
      {article && (
        <Touchable
          aria-label={`${COMMON_STRINGS.readArticle}: ${article.titleTa}`}
          onPress={() => navigation.navigate('Reader', { articleId: article.id })}
          style={styles.link}
        >
          <AppText variant="label" color="primary" style={styles.linkText}>
            {COMMON_STRINGS.readArticle}
          </AppText>
          <Icon name="arrow-forward" size={20} color="primary" />
        </Touchable>
      )}
    </View>
  );
}

function formatDateAndAge(milestone: Milestone, separator: string): string {
  const date = formatDate(getEarliestDate(milestone), getDatePattern(milestone));
  const age = getAgeRange(milestone, SUBJECT);
  return age ? date + separator + TIMELINE_STRINGS.formatAge(age.minimum, age.maximum) : date;
}

function getDatePattern({ month, day }: Milestone): string {
  if (month === null) return 'yyyy';
  return day === null ? 'yyyy MMMM' : 'yyyy MMMM d';
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: 0 },
  cover: { aspectRatio: 2, borderRadius: RADII.control },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
  linkText: { flexShrink: 1 },
});
