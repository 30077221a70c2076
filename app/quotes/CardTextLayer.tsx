import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { CardBackground } from '@/app/quotes/backgrounds/cardBackgrounds';
import { convertToDp } from '@/app/quotes/cardDimensions';
import { CardText } from '@/app/quotes/CardText';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { CARD_SIZE, type CardTextLayout, CREDIT_HEIGHT, TEXT_AREA } from '@/domain/quoteCardLayout';
import type { CardStyle } from '@/types/quotes';

const APP_NAME = { fontSize: 10, width: 72 };
const RULE = { width: 36, height: 2, marginTop: 7 };
const RULE_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface CardTextLayerProps {
  background: CardBackground;
  textLayout: CardTextLayout;
  credit: string;
  align: CardStyle['align'];
}

/** Returns the style that centres a view across the card. `top` and `width` are in card units. */
function getCentredFrame(top: number, width: number): ViewStyle {
  return {
    position: 'absolute',
    top: convertToDp(top),
    left: convertToDp((CARD_SIZE - width) / 2),
    width: convertToDp(width),
  };
}

/** The quote, its credit and the app's name, placed where `background` leaves room for them. */
export function CardTextLayer({
  background: { textTop, textColor, creditColor, appName },
  textLayout: { lines, fontSize, creditFontSize },
  credit,
  align,
}: CardTextLayerProps): ReactElement {
  const textAreaFrame = {
    ...getCentredFrame(textTop, TEXT_AREA.width),
    height: convertToDp(TEXT_AREA.height),
  };
  const ruleStyle = {
    alignSelf: RULE_ALIGNMENTS[align],
    width: convertToDp(RULE.width),
    height: convertToDp(RULE.height),
    marginTop: convertToDp(RULE.marginTop),
    backgroundColor: creditColor,
  };

  return (
    <>
      <View testID="card-text-area" style={[styles.textArea, textAreaFrame]}>
        <CardText
          testID="card-quote"
          part="quote"
          fontSize={convertToDp(fontSize)}
          color={textColor}
          align={align}
        >
          {lines.join('\n')}
        </CardText>
        <View style={[styles.credit, { minHeight: convertToDp(CREDIT_HEIGHT) }]}>
          <View style={ruleStyle} />
          <CardText
            testID="card-credit"
            part="credit"
            fontSize={convertToDp(creditFontSize)}
            color={creditColor}
            align={align}
          >
            {credit}
          </CardText>
        </View>
      </View>
      <View testID="card-app-name" style={getCentredFrame(appName.top, APP_NAME.width)}>
        <CardText
          part="credit"
          fontSize={convertToDp(APP_NAME.fontSize)}
          color={appName.color}
          align="center"
        >
          {COMMON_STRINGS.appName}
        </CardText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  textArea: { justifyContent: 'center' },
  credit: { justifyContent: 'space-between' },
});
