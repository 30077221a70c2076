import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { SCREEN_CONTENT, SPACING } from '@/constants/layout';
import { ABOUT_STRINGS } from '@/constants/strings/about';
import { READER_STRINGS } from '@/constants/strings/reader';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { listSourceTitles } from '@/content/sources';

export function SourcesScreen(): ReactElement {
  const titles = useMemo(() => listSourceTitles(), []);
  return (
    <Screen title={`${READER_STRINGS.sources} (${titles.length})`}>
      <FlatList
        // The list holds no control, so a keyboard scrolls it by focusing the list itself.
        tabIndex={0}
        data={titles}
        keyExtractor={(title) => title}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<AppText color="textSecondary">{ABOUT_STRINGS.sourcesNote}</AppText>}
        renderItem={({ item, index }) => <SourceRow title={item} index={index} />}
      />
    </Screen>
  );
}

function SourceRow({ title, index }: { title: string; index: number }): ReactElement {
  return (
    <Card accessible style={styles.row}>
      <AppText variant="label" color="primary" maxScale={MAX_BAR_TEXT_SCALE} style={styles.number}>
        {index + 1}
      </AppText>
      <AppText style={styles.title}>{title}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT, gap: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  number: { minWidth: SPACING.xl },
  title: { flex: 1 },
});
