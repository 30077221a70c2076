import type { ReactElement, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CardBackdrop } from '@/app/quotes/backgrounds/CardBackdrop';
import { getCardBackground } from '@/app/quotes/backgrounds/cardBackgrounds';
import { convertToDp } from '@/app/quotes/cardDimensions';
import { CardTextLayer } from '@/app/quotes/CardTextLayer';
import { RADII, SHADOWS, SPACING } from '@/constants/layout';
import { CARD_STUDIO_STRINGS } from '@/constants/strings/quotes';
import { CARD_SIZE, type CardTextLayout } from '@/domain/quoteCardLayout';
import type { CardStyle, Quote } from '@/types/quotes';

/** Leaves room on a short screen to see the card while using the controls. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.44;

interface CardPreviewProps {
  /** Receives the view to capture. */
  cardRef: Ref<View>;
  quote: Quote;
  cardStyle: CardStyle;
  /** Undefined until the text is measured. */
  textLayout: CardTextLayout | undefined;
}

/** The card at its export size, fitted to the screen by a transform, which a capture ignores. */
export function CardPreview({
  cardRef,
  quote,
  cardStyle,
  textLayout,
}: CardPreviewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const previewSize = Math.floor(
    Math.min(width - 2 * SPACING.screen, height * MAX_WINDOW_HEIGHT_FRACTION),
  );
  const cardSize = convertToDp(CARD_SIZE);
  const background = getCardBackground(cardStyle.background);
  const cardFrame = {
    width: cardSize,
    height: cardSize,
    backgroundColor: background.gradient[0],
    transform: [{ scale: previewSize / cardSize }],
  };

  return (
    <View
      accessible
      role="img"
      aria-label={CARD_STUDIO_STRINGS.formatPreview(quote.textTa, quote.creditTa)}
      accessibilityLanguage="ta"
      style={[styles.preview, { width: previewSize, height: previewSize }]}
    >
      <View ref={cardRef} testID="quote-card" collapsable={false} style={[styles.card, cardFrame]}>
        <CardBackdrop background={background} size={cardSize} />
        {textLayout && (
          <CardTextLayer
            background={background}
            textLayout={textLayout}
            credit={quote.creditTa}
            align={cardStyle.align}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden', borderRadius: RADII.card, boxShadow: SHADOWS.floating },
  card: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});
