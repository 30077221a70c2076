import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOptionVariant } from '@/app/quiz/formatting';
import { Card } from '@/components/Card';
import { FittedText } from '@/components/FittedText';
import { IconTile } from '@/components/IconTile';
import { SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { useTheme } from '@/context/ThemeContext';
import type { QuizItem } from '@/types/quiz';

/** A missed question and its correct answer. It opens the paragraph that the answer comes from. */
export function MissedQuestionCard({ item }: { item: QuizItem }): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { promptTa, options, correctIndex, articleId, paragraphIndex } = item.question;
  const givenAnswer = options[item.answer];
  const correctAnswer = options[correctIndex] ?? '';
  const sizingText = [promptTa, correctAnswer, givenAnswer].join(' ');
  const linkProps = articleId !== null && {
    accessibilityHint: COMMON_STRINGS.readArticle,
    onPress: () => navigation.navigate('Reader', { articleId, paragraphIndex }),
  };

  return (
    <Card {...linkProps} style={[styles.card, !isLargeText && styles.horizontal]}>
      <View style={[styles.text, !isLargeText && styles.fill]}>
        <FittedText weight="regular" isInCard sizingText={sizingText}>
          {promptTa}
        </FittedText>
        <FittedText
          variant={getOptionVariant(item.question)}
          weight="bold"
          color="primary"
          isInCard
          sizingText={sizingText}
        >
          {correctAnswer}
        </FittedText>
        <FittedText
          variant="caption"
          color="textSecondary"
          weight="regular"
          isInCard
          sizingText={sizingText}
        >
          {givenAnswer ? QUIZ_STRINGS.formatGivenAnswer(givenAnswer) : QUIZ_STRINGS.unanswered}
        </FittedText>
      </View>
      {linkProps && <IconTile name="book-outline" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: 2 },
  fill: { flex: 1 },
});
