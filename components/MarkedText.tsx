import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/AppText';
import { HIGHLIGHT_COLOR_NAMES } from '@/constants/themes';
import { useTheme } from '@/context/ThemeContext';
import type { HighlightColour } from '@/types/annotations';
import type { TextRange } from '@/types/text';

interface MarkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** Sorted and disjoint. The default marks all of `text`. */
  ranges?: readonly TextRange[];
  highlightColour?: HighlightColour;
}

export function MarkedText({
  text,
  ranges = [{ start: 0, end: text.length }],
  highlightColour = 'yellow',
  ...textProps
}: MarkedTextProps): ReactElement {
  const { colors } = useTheme();
  const markStyle = {
    color: colors.onHighlight,
    backgroundColor: colors[HIGHLIGHT_COLOR_NAMES[highlightColour]],
  };
  return (
    <AppText {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text style={markStyle}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </AppText>
  );
}
