import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GradientPanel } from '@/components/GradientPanel';
import { RADII, SPACING } from '@/constants/layout';
import { READER_STRINGS } from '@/constants/strings/reader';
import { listArticleQuestions } from '@/content/questions';
import { useAddQuestionCards } from '@/hooks/useStudyCards';

/** Offers the article's questions as a practice round and as study cards. */
export function StudyPrompt({ articleId }: { articleId: string }): ReactElement | null {
  const navigation = useNavigation();
  const addQuestionCards = useAddQuestionCards();
  const questions = listArticleQuestions(articleId);
  if (questions.length === 0) return null;

  return (
    <GradientPanel style={styles.panel}>
      <View>
        <AppText role="heading" variant="heading" color="onHeader">
          {READER_STRINGS.studyTitle}
        </AppText>
        <AppText color="onHeaderSecondary">
          {READER_STRINGS.formatQuestionCount(questions.length)}
        </AppText>
      </View>
      <Button
        variant="accent"
        icon="help-circle-outline"
        label={READER_STRINGS.startPractice}
        onPress={() => navigation.navigate('PracticeQuiz', { articleId })}
      />
      <Button
        variant="outline"
        icon="albums-outline"
        label={READER_STRINGS.addQuestionCards}
        isBusy={addQuestionCards.isPending}
        onPress={() => addQuestionCards.mutate(questions)}
      />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.feature },
});
