import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppearanceSheet } from '@/app/reader/AppearanceSheet';
import { ArticleScrollView } from '@/app/reader/ArticleScrollView';
import { ArticleViewport } from '@/app/reader/ArticleViewport';
import { Paragraph } from '@/app/reader/Paragraph';
import { ReadingProgressLine } from '@/app/reader/ReadingProgressLine';
import { ReadingSessionRecorder } from '@/app/reader/ReadingSessionRecorder';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { APPEARANCE_STRINGS } from '@/constants/strings/appearance';
import { useTheme } from '@/context/ThemeContext';
import type { Article } from '@/types/content';
import { splitWords } from '@/utils/text';

interface ArticleReaderProps {
  article: Article;
  /** The paragraph to open at, or null for the cover. Later changes are ignored. */
  startParagraph: number | null;
  storedPercent: number;
}

export function ArticleReader({
  article,
  startParagraph,
  storedPercent,
}: ArticleReaderProps): ReactElement {
  const { colors } = useTheme();
  const [isAppearanceOpen, setIsAppearanceOpen] = useState(false);
  const [viewport] = useState(() => {
    const wordCounts = article.bodyTa.map((text) => splitWords(text).length);
    return new ArticleViewport(wordCounts, startParagraph, storedPercent);
  });

  return (
    <View style={[styles.screen, { backgroundColor: colors.readerBackground }]}>
      <ScreenHeader>
        <IconButton
          icon="text-outline"
          label={APPEARANCE_STRINGS.fontSize}
          onPress={() => setIsAppearanceOpen(true)}
        />
      </ScreenHeader>
      <ReadingProgressLine viewport={viewport} />
      <ArticleScrollView
        article={article}
        viewport={viewport}
        renderParagraph={(text) => <Paragraph text={text} />}
      />
      <ReadingSessionRecorder article={article} viewport={viewport} />
      {isAppearanceOpen && <AppearanceSheet onClose={() => setIsAppearanceOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
