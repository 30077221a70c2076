import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import {
  buildArch,
  buildRoundedRect,
  repeatPath,
  type Point,
} from '@/components/illustrations/geometry';
import { AMBER, EMERALD, ORANGE, SLATE } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Person } from '@/components/illustrations/parts/Person';
import { Stroke } from '@/components/illustrations/parts/Stroke';
import { WaterPot } from '@/components/illustrations/parts/WaterPot';

const WINDOW = buildArch(112, 40, 68, 70);
const BARS = 'M129 46v64M146 41v69M163 46v64M113 84h66';
const BRICK_CLUSTERS: readonly Point[] = [
  [14, 40],
  [42, 104],
  [226, 34],
  [292, 70],
  [300, 122],
];
const BRICKS = BRICK_CLUSTERS.map(
  ([x, y]) =>
    buildRoundedRect(x, y, 24, 10, 2) +
    buildRoundedRect(x + 27, y, 24, 10, 2) +
    buildRoundedRect(x + 13, y + 13, 24, 10, 2),
).join('');
const TALLY_MARKS = repeatPath(
  2,
  (index) => `M${48 + index * 24} 76v13m5-13v13m5-13v13m5-13v13m-18-3l21-7`,
);

export function PrisonScene(): ReactElement {
  return (
    <>
      <Backdrop color={SLATE[700]} />
      <Path d={BRICKS} fill={SLATE[600]} />
      <Stroke d={TALLY_MARKS} color={SLATE[400]} width={1.3} />
      <Backdrop top={152} color={SLATE[800]} />
      <Path d="M112 110l60-58 118 122H152z" fill={AMBER[200]} fillOpacity={0.25} />
      <Path d={WINDOW} fill={AMBER[200]} />
      <Circle cx={156} cy={92} r={14} fill={AMBER[500]} />
      <Stroke d={BARS} color={SLATE[900]} width={4} />
      <Stroke d={`${WINDOW}M106 111h80`} color={SLATE[400]} width={5} />
      <Rect x={172} y={160} width={92} height={7} rx={3} fill={AMBER[600]} />
      <Person
        x={218}
        y={162}
        scale={1.35}
        variant="man"
        posture="seated"
        leftArm="holding"
        rightArm="holding"
        garmentColor={SLATE[200]}
        trimColor={SLATE[200]}
      />
      <Path d="M203 122l15 4 15-4v17l-15 4-15-4z" fill={EMERALD[600]} />
      <Stroke d="M204 122l14 4 14-4M218 126v16" color={EMERALD[200]} width={1.4} />
      <WaterPot x={116} y={166} color={ORANGE[700]} />
    </>
  );
}
