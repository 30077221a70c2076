import type { ReactElement } from 'react';
import { Circle, Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { buildCircle, buildStar, repeatPath } from '@/components/illustrations/geometry';
import { AMBER } from '@/components/illustrations/palette';
import { ClayLamp } from '@/components/illustrations/parts/ClayLamp';
import { Placement } from '@/components/illustrations/parts/Placement';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const LEDGE_COLOR = '#0b1236';
const LEDGE_Y = 331;
const LAMPS = [
  { x: 44, scale: 0.27 },
  { x: 108, scale: 0.34 },
  { x: 180, scale: 0.43 },
  { x: 252, scale: 0.34 },
  { x: 316, scale: 0.27 },
];

const BEAD_SPACING = 5;
const STRAND_SPACING = 21;
/** From left to right. The strands are longest at the edges, where they frame the text. */
const STRAND_BEAD_COUNTS = [14, 6, 3, 5, 2, 4, 2, 3, 5, 3, 2, 4, 2, 5, 3, 6, 14];
const STRANDS = STRAND_BEAD_COUNTS.map((beadCount, strandIndex) => {
  const x = 12 + strandIndex * STRAND_SPACING;
  const beads = repeatPath(beadCount, (index) => buildCircle(x, 2 + index * BEAD_SPACING, 0.9));
  return beads + buildStar(x, 5 + beadCount * BEAD_SPACING, 5, 1.6, 4);
}).join('');
const LEDGE_DOTS = repeatPath(
  14,
  (index) => buildCircle(14 + index * 9, 346, 1) + buildCircle(346 - index * 9, 346, 1),
);

/** A row of clay lamps under strings of lights, as on the night of Karthigai. */
export function LampsMotif(): ReactElement {
  return (
    <>
      <Defs>
        <RadialGradient id="lamps-glow">
          <Stop offset={0} stopColor={AMBER[300]} stopOpacity={0.75} />
          <Stop offset={0.4} stopColor={AMBER[500]} stopOpacity={0.24} />
          <Stop offset={1} stopColor={AMBER[600]} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={STRANDS} fill={AMBER[300]} />
      {LAMPS.map(({ x, scale }) => (
        <Placement key={x} x={x} y={LEDGE_Y} scale={scale}>
          <Circle cy={-72} r={115} fill="url(#lamps-glow)" />
          <ClayLamp x={0} y={0} />
        </Placement>
      ))}
      <Rect y={LEDGE_Y} width={360} height={360 - LEDGE_Y} fill={LEDGE_COLOR} />
      <Stroke d={`M0 ${LEDGE_Y}h360`} color={AMBER[600]} width={1} />
      <Path d={LEDGE_DOTS} fill={AMBER[500]} />
    </>
  );
}
