import { type ReactElement, useEffect, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { formatSpokenFront } from '@/app/cards/labels';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { FittedText } from '@/components/FittedText';
import { IconTile } from '@/components/IconTile';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { CARD_STRINGS } from '@/constants/strings/cards';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { findArticle } from '@/content/articles';
import { useTheme } from '@/context/ThemeContext';
import type { StudyCard } from '@/types/studyCards';
import { scrollAfterLayout } from '@/utils/scrollAfterLayout';
import { countLetters } from '@/utils/text';
import { useAnnouncement } from '@/utils/useAnnouncement';

/** A longer answer is set in a smaller style. */
const SHORT_ANSWER_MAX_LETTERS = 30;

const FLIP_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ perspective: 1200 }, { rotateY: '-90deg' }] },
    to: { transform: [{ perspective: 1200 }, { rotateY: '0deg' }] },
  },
  animationDuration: 240,
  animationTimingFunction: 'ease-out',
};

interface FlipCardProps {
  card: StudyCard;
  isRevealed: boolean;
  /** The number of cards after this one. The edges of the next two show behind it. */
  remainingCount: number;
  onFlip: () => void;
  onOpenArticle: (articleId: string) => void;
}

/** It stays mounted from one side and card to the next, so that it keeps screen-reader focus. */
export function FlipCard({
  card,
  isRevealed,
  remainingCount,
  onFlip,
  onOpenArticle,
}: FlipCardProps): ReactElement {
  const { colors, isLargeText, isMotionReduced } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const article = findArticle(card.articleId);
  const spokenFront = formatSpokenFront(card.front);
  const spokenBack = `${CARD_STRINGS.back}: ${card.back}`;
  const edgeStyle = [styles.edge, { backgroundColor: colors.progress }];

  useAnnouncement(isRevealed ? spokenBack : spokenFront);

  useEffect(() => {
    if (!isRevealed) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isRevealed]);

  // With large text, the answer can start below the visible area.
  function scrollToAnswer(y: number): void {
    scrollAfterLayout(scrollRef, { y, animated: false });
  }

  return (
    <ScreenScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <View style={styles.edges}>
        {remainingCount > 1 && <View style={[edgeStyle, styles.farEdge]} />}
        {remainingCount > 0 && <View style={edgeStyle} />}
      </View>
      <Animated.View
        testID="flip-card"
        style={[styles.fill, isRevealed && !isMotionReduced && FLIP_ANIMATION]}
      >
        <Card style={styles.card}>
          <Touchable
            aria-label={isRevealed ? `${spokenFront} ${spokenBack}` : spokenFront}
            onPress={onFlip}
            style={styles.sides}
          >
            {!isRevealed && !isLargeText && (
              <View style={styles.questionIcon}>
                <IconTile name="help" size={56} />
              </View>
            )}
            <FittedText variant="heading" align="center" weight="bold" isInCard>
              {card.front}
            </FittedText>
            {isRevealed && (
              <View
                onLayout={(event) => scrollToAnswer(event.nativeEvent.layout.y)}
                style={styles.answer}
              >
                <Divider />
                <FittedText
                  variant={countLetters(card.back) > SHORT_ANSWER_MAX_LETTERS ? 'heading' : 'title'}
                  color="primary"
                  align="center"
                  weight="bold"
                  isInCard
                >
                  {card.back}
                </FittedText>
              </View>
            )}
            {!isRevealed && (
              <AppText
                variant="caption"
                color="textSecondary"
                align="center"
                maxScale={MAX_BAR_TEXT_SCALE}
              >
                {CARD_STRINGS.flipHint}
              </AppText>
            )}
          </Touchable>
          {isRevealed && article && (
            <View style={styles.source}>
              <Chip
                icon="book-outline"
                label={article.titleTa}
                accessibilityLabel={`${COMMON_STRINGS.readArticle}: ${article.titleTa}`}
                onPress={() => onOpenArticle(article.id)}
              />
            </View>
          )}
        </Card>
      </Animated.View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  edges: { height: 2 * SPACING.md, justifyContent: 'flex-end' },
  edge: {
    height: SPACING.md,
    marginHorizontal: SPACING.screen,
    borderTopLeftRadius: RADII.feature,
    borderTopRightRadius: RADII.feature,
    opacity: 0.35,
  },
  farEdge: { marginHorizontal: SPACING.screen + SPACING.lg, opacity: 0.16 },
  fill: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 0, borderRadius: RADII.feature },
  sides: { flexGrow: 1, justifyContent: 'center', gap: SPACING.screen, padding: SPACING.lg },
  questionIcon: { alignItems: 'center' },
  answer: { gap: SPACING.screen },
  source: { alignItems: 'center', padding: SPACING.lg, paddingTop: 0 },
});
