import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import {
  buildArch,
  buildCircle,
  buildRoundedRect,
  repeatPath,
} from '@/components/illustrations/geometry';
import {
  AMBER,
  CYAN,
  EMERALD,
  ORANGE,
  SKIN,
  SKY,
  SLATE,
  WHITE,
} from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Person } from '@/components/illustrations/parts/Person';
import { Shrubs } from '@/components/illustrations/parts/Shrubs';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const CLOTH_COLORS = [AMBER[400], SKY[400], ORANGE[600], EMERALD[300]];
const SHELF_COLUMNS = [86, 116, 218, 248];
const SHELF_ROWS = [68, 77, 86, 102, 111, 120];
const AWNING_STRIPE_WIDTH = 22;

/** Builds every folded cloth of one colour; the colours rotate along rows and columns. */
function buildFoldedCloths(colorIndex: number): string {
  return SHELF_COLUMNS.flatMap((x, column) =>
    SHELF_ROWS.filter((_, row) => (row + column) % CLOTH_COLORS.length === colorIndex).map((y) =>
      buildRoundedRect(x, y, 26, 8, 3),
    ),
  ).join('');
}

function buildAwningStripe(index: number): string {
  return `M${59 + index * AWNING_STRIPE_WIDTH} 26h${AWNING_STRIPE_WIDTH}v22a11 10 0 0 1 ${-AWNING_STRIPE_WIDTH} 0z`;
}

const CLOTHS = CLOTH_COLORS.map((color, index) => ({ color, path: buildFoldedCloths(index) }));
const DARK_STRIPES = repeatPath(6, (index) => buildAwningStripe(index * 2));
const LIGHT_STRIPES = repeatPath(5, (index) => buildAwningStripe(index * 2 + 1));
const NEWSPRINT =
  'M180 111v20M163 111l12 2v7l-12-2zM163 124l12 2M185 113l12-2M185 119l12-2M185 125l12-2';

export function ClothShopScene(): ReactElement {
  return (
    <>
      <Backdrop color={ORANGE[100]} />
      <Shrubs groundTop={164} />
      <Backdrop top={164} color={ORANGE[300]} />
      <Rect x={70} y={40} width={220} height={126} fill={AMBER[50]} />
      <Rect x={79} y={40} width={202} height={126} fill={EMERALD[800]} />
      <Path d={buildArch(149, 62, 62, 76)} fill={EMERALD[500]} />
      {CLOTHS.map(({ color, path }) => (
        <Path key={color} d={path} fill={color} />
      ))}
      <Stroke d="M83 96h62M215 96h62M83 130h62M215 130h62" color={AMBER[700]} width={3} />
      <Path d={DARK_STRIPES} fill={ORANGE[600]} />
      <Path d={LIGHT_STRIPES} fill={WHITE} />
      <Person
        x={180}
        y={166}
        scale={1.3}
        variant="boy"
        leftArm="holding"
        rightArm="holding"
        shirtColor={AMBER[300]}
        garmentColor={AMBER[800]}
      />
      <Path d="M158 105l22 4 22-4v25l-22 4-22-4z" fill={WHITE} />
      <Stroke d={NEWSPRINT} color={SLATE[400]} width={1.4} />
      <Path d={buildCircle(158, 120, 3.2) + buildCircle(202, 120, 3.2)} fill={SKIN[400]} />
      <Rect x={79} y={138} width={202} height={30} fill={AMBER[700]} />
      <Rect x={73} y={135} width={214} height={6} rx={3} fill={ORANGE[900]} />
      <Path d="M100 137q0-4 4-4h34q4 0 4 4v26h-42z" fill={SKY[500]} />
      <Path d="M218 137q0-4 4-4h34q4 0 4 4v26h-42z" fill={EMERALD[500]} />
      <Path
        d="M100 155h42v4h-42zM100 151h42v1.5h-42zM218 155h42v4h-42zM218 151h42v1.5h-42z"
        fill={AMBER[200]}
      />
      <Person
        x={312}
        y={174}
        variant="woman"
        isTurned
        isMirrored
        leftArm="holding"
        shirtColor={AMBER[400]}
        garmentColor={CYAN[700]}
      />
    </>
  );
}
