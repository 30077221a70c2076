import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText, type AppTextProps } from '@/components/AppText';
import { estimateMaxFontSize } from '@/components/wordFit';
import { SCREEN_CONTENT, SPACING } from '@/constants/layout';
import { type FontWeight, getFontStyle } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

/** Enlarged text stays at least this large, even if a word then breaks. */
const MIN_FITTED_FONT_SIZE = 22;
/** The padding and high-contrast outline on each side of a card. */
const CARD_INSET = SPACING.lg + 2;

interface FittedTextProps extends Omit<AppTextProps, 'maxScale'> {
  children: string;
  weight: FontWeight;
  isInCard?: boolean;
  /** The text whose words must fit, for siblings that share one size. The default is `children`. */
  sizingText?: string;
}

/** Full-width text that is enlarged only as far as its longest word stays on one line. */
export function FittedText({
  children,
  variant = 'body',
  weight,
  isInCard = false,
  sizingText = children,
  style,
  ...textProps
}: FittedTextProps): ReactElement {
  const { textScale } = useTheme();
  const columnWidth = Math.min(useWindowDimensions().width, SCREEN_CONTENT.maxWidth);
  const inset = SCREEN_CONTENT.paddingHorizontal + (isInCard ? CARD_INSET : 0);
  const maxFontSize = estimateMaxFontSize(sizingText, weight, columnWidth - 2 * inset);
  const scaledFont = getFontStyle(variant, textScale);
  const fontSize = Math.min(scaledFont.fontSize, Math.max(maxFontSize, MIN_FITTED_FONT_SIZE));
  const lineHeight = Math.ceil((scaledFont.lineHeight * fontSize) / scaledFont.fontSize);

  return (
    <AppText
      {...textProps}
      variant={variant}
      weight={weight}
      style={[{ fontSize, lineHeight }, style]}
    >
      {children}
    </AppText>
  );
}
