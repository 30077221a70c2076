import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { buildArch, buildCircle } from '@/components/illustrations/geometry';
import { AMBER, EMERALD, ORANGE, SLATE } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Hills } from '@/components/illustrations/parts/Hills';
import { Placement } from '@/components/illustrations/parts/Placement';
import { Shrubs } from '@/components/illustrations/parts/Shrubs';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const ARCADE_POSITIONS = [102, 120, 138, 211, 229, 247];
const ARCADES = ARCADE_POSITIONS.map(
  (x) => buildArch(x, 104, 11, 16) + buildArch(x, 130, 11, 20),
).join('');
const TOWERS = 'M160 66h40v86h-40zM76 88h20v64H76zM264 88h20v64h-20z';
const TOWER_ROOFS = 'M155 67l25-29 25 29zM72 89l14-17 14 17zM260 89l14-17 14 17z';
const MORTARBOARDS = [
  { x: 122, y: 58, rotation: -18 },
  { x: 238, y: 54, rotation: 16 },
  { x: 44, y: 66, rotation: 12, scale: 0.7 },
  { x: 316, y: 62, rotation: -14, scale: 0.7 },
];

export function CollegeScene(): ReactElement {
  return (
    <>
      <Backdrop color={AMBER[100]} />
      <Circle cx={180} cy={112} r={94} fill={AMBER[200]} />
      <Shrubs groundTop={152} />
      <Rect x={90} y={96} width={180} height={56} fill={ORANGE[700]} />
      <Stroke d="M92 96h176M92 125h176" color={AMBER[50]} width={2.5} />
      <Path d={TOWERS} fill={ORANGE[600]} />
      <Path d={TOWER_ROOFS + buildArch(169, 118, 22, 34)} fill={EMERALD[800]} />
      <Path
        d={
          ARCADES + buildCircle(180, 88, 12) + buildArch(82, 98, 8, 16) + buildArch(270, 98, 8, 16)
        }
        fill={AMBER[50]}
      />
      <Stroke d="M180 80v8l5 4" color={SLATE[800]} width={2} />
      <Backdrop top={152} color={EMERALD[400]} />
      <Hills top={184} amplitude={18} color={EMERALD[600]} />
      <Path d="M168 152h24l34 48h-92z" fill={AMBER[200]} />
      {MORTARBOARDS.map((placement) => (
        <Placement key={placement.x} {...placement}>
          <Path d="M-11 2h22v10q-11 6-22 0z" fill={SLATE[600]} />
          <Path d="M-22 0L0-9 22 0 0 9z" fill={SLATE[800]} />
          <Stroke d="M0 0l16 3v12" color={AMBER[500]} width={2} />
        </Placement>
      ))}
    </>
  );
}
