import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';

import { CardControls } from '@/app/quotes/CardControls';
import { CARD_IMAGE_SIZE_PX } from '@/app/quotes/cardDimensions';
import { CardPreview } from '@/app/quotes/CardPreview';
import { CardTextMeasurer } from '@/app/quotes/CardTextMeasurer';
import { PassageTooLong } from '@/app/quotes/PassageTooLong';
import { SaveShareButtons } from '@/components/SaveShareButtons';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SPACING } from '@/constants/layout';
import { CARD_STUDIO_STRINGS } from '@/constants/strings/quotes';
import { useServices } from '@/context/ServicesContext';
import { type CardTextMetrics, layOutCardText, MIN_CARD_FONT_SIZE } from '@/domain/quoteCardLayout';
import { useFileExport } from '@/hooks/useFileExport';
import { useRecordShareCard } from '@/hooks/useShareCards';
import type { CardStyle, Quote } from '@/types/quotes';

interface CardStudioProps {
  quote: Quote;
  /** A missing field takes its default. */
  initialStyle: Partial<CardStyle>;
}

export function CardStudio({ quote, initialStyle }: CardStudioProps): ReactElement {
  const { captureImage } = useServices();
  const recordShareCard = useRecordShareCard();
  const cardRef = useRef<View>(null);
  const [requestedStyle, setRequestedStyle] = useState(initialStyle);
  const [metrics, setMetrics] = useState<CardTextMetrics>();
  const textLayout = metrics && layOutCardText(metrics, requestedStyle.fontSize);
  const cardStyle: CardStyle = {
    background: requestedStyle.background ?? 0,
    fontSize: textLayout?.fontSize ?? MIN_CARD_FONT_SIZE,
    align: requestedStyle.align ?? 'center',
  };

  const fileExport = useFileExport({
    kind: 'png',
    baseName: 'kalvikkan-card',
    createBytes: () =>
      captureImage(cardRef, { width: CARD_IMAGE_SIZE_PX, height: CARD_IMAGE_SIZE_PX }),
    onExported: (fileName) =>
      recordShareCard.mutate({ quoteId: quote.id, ...cardStyle, imagePath: fileName }),
  });

  if (textLayout === null) return <PassageTooLong />;
  return (
    <Screen
      title={CARD_STUDIO_STRINGS.title}
      footer={<SaveShareButtons {...fileExport} isDisabled={!textLayout} />}
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <CardPreview
          cardRef={cardRef}
          quote={quote}
          cardStyle={cardStyle}
          textLayout={textLayout}
        />
        {textLayout && (
          <CardControls
            cardStyle={cardStyle}
            maxFontSize={textLayout.maxFontSize}
            onChange={(changes) => setRequestedStyle((style) => ({ ...style, ...changes }))}
          />
        )}
      </ScreenScrollView>
      {!metrics && <CardTextMeasurer quote={quote} onMeasured={setMetrics} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.lg },
});
