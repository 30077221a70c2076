import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { buildArch, buildCircle, repeatPath } from '@/components/illustrations/geometry';
import { CYAN, EMERALD, ORANGE, SKY, SLATE, WHITE } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Birds } from '@/components/illustrations/parts/Birds';
import { Palmyra } from '@/components/illustrations/parts/Palmyra';
import { Stroke } from '@/components/illustrations/parts/Stroke';
import { Sun } from '@/components/illustrations/parts/Sun';

const GATE_POSITIONS = [106, 138, 170, 202, 234];
const MOUNTAINS = 'M0 70l50-26 60 36 40-8 50 18 60-24 40 10 60-30v80H0z';
const GATES = GATE_POSITIONS.map((x) => buildArch(x, 112, 20, 16)).join('');
const SPILLWAYS = GATE_POSITIONS.map((x) => `M${x} 124h20l3 44h-26z`).join('');
const STREAKS = GATE_POSITIONS.map((x) => `M${x + 6} 130v22m8-14v22`).join('');
const FOAM = repeatPath(13, (index) => buildCircle(104 + index * 12.7, 167 - (index % 2) * 2, 7));
const FAR_BANKS = 'M0 76q56 4 78 50t30 74H0zM360 72q-58 8-78 54t-28 74h106z';
const NEAR_BANKS = 'M0 150q50 0 76 50H0zM360 146q-50 4-72 54h72z';

export function DamScene(): ReactElement {
  return (
    <>
      <Backdrop color={ORANGE[100]} />
      <Sun x={180} y={56} radius={21} color={ORANGE[400]} haloColor={ORANGE[200]} />
      <Birds x={256} y={52} color={ORANGE[800]} />
      <Path d={MOUNTAINS} fill={EMERALD[300]} />
      <Backdrop top={90} color={SKY[300]} />
      <Path d="M70 104h220l10 62H60z" fill={SLATE[200]} />
      <Rect x={64} y={98} width={232} height={8} rx={2} fill={WHITE} />
      <Path d={GATES} fill={CYAN[700]} />
      <Path d={SPILLWAYS} fill={SKY[400]} />
      <Stroke d={STREAKS} color={SKY[100]} width={2} />
      <Backdrop top={166} color={SKY[500]} />
      <Path d={FOAM} fill={SKY[50]} />
      <Path d={FAR_BANKS} fill={EMERALD[600]} />
      <Path d={NEAR_BANKS} fill={EMERALD[800]} />
      <Palmyra x={30} y={160} height={44} color={EMERALD[900]} />
      <Palmyra x={332} y={158} height={48} color={EMERALD[900]} />
    </>
  );
}
