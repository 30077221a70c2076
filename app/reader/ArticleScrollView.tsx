import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { ArticleFooter } from '@/app/reader/ArticleFooter';
import { ArticleHeader } from '@/app/reader/ArticleHeader';
import type { ArticleViewport } from '@/app/reader/ArticleViewport';
import { useViewportState } from '@/app/reader/useViewportState';
import { CONTENT_COLUMN } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useMountedCount } from '@/hooks/useMountedCount';
import type { Article } from '@/types/content';

interface ArticleContentProps {
  article: Article;
  viewport: ArticleViewport;
  renderParagraph: (text: string, paragraphIndex: number) => ReactElement;
  /** Called when a new width or text size moves every word. It must keep its identity. */
  onLayoutReset: () => void;
}

export function ArticleScrollView({
  isScrollEnabled,
  ...contentProps
}: ArticleContentProps & { isScrollEnabled: boolean }): ReactElement {
  const { viewport } = contentProps;
  const { textScale, isMotionReduced } = useTheme();
  const { width } = useWindowDimensions();
  const isPositioned = useViewportState(viewport, 'isPositioned');
  const scrollRef = useRef<ScrollView>(null);

  useLayoutEffect(() => {
    viewport.attachScrollView((y, isAnimated) =>
      scrollRef.current?.scrollTo({ y, animated: isAnimated && !isMotionReduced }),
    );
  }, [viewport, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      scrollEnabled={isScrollEnabled}
      testID="article-scroll-view"
      scrollEventThrottle={16}
      onLayout={(event) => viewport.setHeight('viewportHeight', getHeight(event))}
      onScroll={(event) => viewport.setScrollOffset(event.nativeEvent.contentOffset.y)}
      onScrollBeginDrag={viewport.startDrag}
      onScrollEndDrag={viewport.flingDetector.startFling}
      style={{ opacity: isPositioned ? 1 : 0 }}
    >
      {/* Remounting makes every part report its layout again, even one whose size is unchanged. */}
      <ArticleContent key={`${width}:${textScale}`} {...contentProps} />
    </ScrollView>
  );
}

function ArticleContent({
  article,
  viewport,
  renderParagraph,
  onLayoutReset,
}: ArticleContentProps): ReactElement {
  const mountedCount = useMountedCount(article.bodyTa.length, viewport.getState().topParagraph);
  const isFullyMounted = mountedCount >= article.bodyTa.length;

  useLayoutEffect(
    () => () => {
      viewport.resetLayout();
      onLayoutReset();
    },
    [viewport, onLayoutReset],
  );

  return (
    <View style={CONTENT_COLUMN}>
      <View
        testID="article-header"
        onLayout={(event) => viewport.setHeight('headerHeight', getHeight(event))}
      >
        <ArticleHeader article={article} />
      </View>
      {article.bodyTa.slice(0, mountedCount).map((text, index) => (
        <View
          key={index}
          testID="article-paragraph"
          onLayout={(event) => viewport.setParagraphHeight(index, getHeight(event))}
        >
          {renderParagraph(text, index)}
        </View>
      ))}
      {isFullyMounted && (
        <View
          testID="article-footer"
          onLayout={(event) => viewport.setHeight('footerHeight', getHeight(event))}
        >
          <ArticleFooter article={article} />
        </View>
      )}
    </View>
  );
}

function getHeight(event: LayoutChangeEvent): number {
  return event.nativeEvent.layout.height;
}
