import { memo, type ReactElement } from 'react';

import type { WordLayout } from '@/app/reader/WordLayout';
import { AppText } from '@/components/AppText';
import type { ColorName } from '@/constants/themes';
import { useTheme } from '@/context/ThemeContext';
import type { TextRange } from '@/types/text';

interface WordProps {
  paragraphText: string;
  word: TextRange;
  wordIndex: number;
  wordLayout: WordLayout;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export const Word = memo(function Word({
  paragraphText,
  word,
  wordIndex,
  wordLayout,
  color,
  backgroundColor,
}: WordProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AppText
      variant="article"
      color={color}
      style={backgroundColor && { backgroundColor: colors[backgroundColor] }}
      onLayout={(event) => wordLayout.setFrame(wordIndex, { word, ...event.nativeEvent.layout })}
    >
      {/* The trailing space joins adjacent backgrounds and absorbs Android's measurement error. */}
      {`${paragraphText.slice(word.start, word.end)} `}
    </AppText>
  );
});
