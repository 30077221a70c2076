import { type ComponentType, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { BackgroundName, CardBackground } from '@/app/quotes/backgrounds/cardBackgrounds';
import { KhadiMotif } from '@/app/quotes/backgrounds/KhadiMotif';
import { KolamMotif } from '@/app/quotes/backgrounds/KolamMotif';
import { LampsMotif } from '@/app/quotes/backgrounds/LampsMotif';
import { PalmyraMotif } from '@/app/quotes/backgrounds/PalmyraMotif';
import { SilkMotif } from '@/app/quotes/backgrounds/SilkMotif';
import { SlateMotif } from '@/app/quotes/backgrounds/SlateMotif';
import { CARD_SIZE, TEXT_AREA } from '@/domain/quoteCardLayout';

const MOTIFS: Record<BackgroundName, ComponentType> = {
  kolam: KolamMotif,
  khadi: KhadiMotif,
  palmyra: PalmyraMotif,
  lamps: LampsMotif,
  slate: SlateMotif,
  silk: SilkMotif,
};

interface CardBackdropProps {
  background: CardBackground;
  size: number | '100%';
}

/** The gradient and the motif of `background`, drawn in card units. */
export const CardBackdrop = memo(function CardBackdrop({
  background: { name, gradient, textTop },
  size,
}: CardBackdropProps): ReactElement {
  const Motif = MOTIFS[name];
  const gradientId = `${name}-base`;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${CARD_SIZE} ${CARD_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={textTop / CARD_SIZE} stopColor={gradient[0]} />
          <Stop offset={(textTop + TEXT_AREA.height) / CARD_SIZE} stopColor={gradient[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={CARD_SIZE} height={CARD_SIZE} fill={`url(#${gradientId})`} />
      <Motif />
    </Svg>
  );
});
