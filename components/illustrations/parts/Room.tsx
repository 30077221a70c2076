import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { SCENE_WIDTH } from '@/components/illustrations/geometry';
import { AMBER, CYAN, EMERALD, ORANGE, SKY } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';

const COLORS_BY_TONE = {
  amber: { wall: AMBER[100], glow: AMBER[200], floor: EMERALD[600], edge: EMERALD[700] },
  emerald: { wall: EMERALD[100], glow: EMERALD[200], floor: ORANGE[700], edge: ORANGE[800] },
  sky: { wall: SKY[100], glow: SKY[200], floor: AMBER[500], edge: AMBER[600] },
  cyan: { wall: CYAN[800], glow: CYAN[700], floor: SKY[950], edge: SKY[900] },
  night: { wall: SKY[950], glow: SKY[900], floor: AMBER[700], edge: AMBER[800] },
} as const;

const FLOOR_TOP = 150;

/** A wall with a central glow, above a floor or desk top. */
export function Room({ tone }: { tone: keyof typeof COLORS_BY_TONE }): ReactElement {
  const { wall, glow, floor, edge } = COLORS_BY_TONE[tone];

  return (
    <>
      <Backdrop color={wall} />
      <Circle cx={180} cy={112} r={94} fill={glow} />
      <Backdrop top={FLOOR_TOP} color={floor} />
      <Rect y={FLOOR_TOP} width={SCENE_WIDTH} height={4} fill={edge} />
    </>
  );
}
