import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArticleViewport } from '@/app/reader/ArticleViewport';
import { useViewportState } from '@/app/reader/useViewportState';
import { useTheme } from '@/context/ThemeContext';

const LINE_HEIGHT = 3;

export function ReadingProgressLine({ viewport }: { viewport: ArticleViewport }): ReactElement {
  const { colors } = useTheme();
  const scaleX = useViewportState(viewport, 'visiblePercent') / 100;
  return (
    <View style={[styles.line, { backgroundColor: colors.progress, transform: [{ scaleX }] }]} />
  );
}

const styles = StyleSheet.create({
  line: { height: LINE_HEIGHT, marginBottom: -LINE_HEIGHT, zIndex: 1, transformOrigin: 'left' },
});
