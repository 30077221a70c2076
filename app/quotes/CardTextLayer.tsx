import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardBackground } from '@/app/quotes/backgrounds/cardBackgrounds';
import { convertToDp } from '@/app/quotes/cardDimensions';
import { CardText } from '@/app/quotes/CardText';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { CARD_SIZE, type CardTextLayout, CREDIT_HEIGHT, TEXT_AREA } from '@/domain/quoteCardLayout';
import type { CardStyle } from '@/types/quotes';

const APP_NAME_FONT_SIZE = 10;
const RULE = { width: 36, height: 2, marginTop: 7 };
const RULE_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface CardTextLayerProps {
  background: CardBackground;
  textLayout: CardTextLayout;
  credit: string;
  align: CardStyle['align'];
}

/** The quote, its credit and the app's name, placed where `background` leaves room for them. */
export function CardTextLayer({
  background: { textTop, textColor, creditColor, appName },
  textLayout: { lines, fontSize, creditFontSize },
  credit,
  align,
}: CardTextLayerProps): ReactElement {
  const textAreaFrame = {
    top: convertToDp(textTop),
    left: convertToDp((CARD_SIZE - TEXT_AREA.width) / 2),
    width: convertToDp(TEXT_AREA.width),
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
      <View style={[styles.appName, { top: convertToDp(appName.top) }]}>
        <CardText
          testID="card-app-name"
          part="credit"
          fontSize={convertToDp(APP_NAME_FONT_SIZE)}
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
  textArea: { position: 'absolute', justifyContent: 'center' },
  credit: { justifyContent: 'space-between' },
  appName: { position: 'absolute', left: 0, right: 0 },
});
