import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/layout';
import { splitWords } from '@/utils/text';

/** One `Text` per word, so that layout supplies the rectangles that selection needs. */
export const Paragraph = memo(function Paragraph({ text }: { text: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={text} style={styles.paragraph}>
      <View aria-hidden style={styles.words}>
        {splitWords(text).map(({ start, end }) => (
          <AppText key={start} variant="article">{`${text.slice(start, end)} `}</AppText>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  words: { flexDirection: 'row', flexWrap: 'wrap' },
});
