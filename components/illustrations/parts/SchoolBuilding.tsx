import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { buildArch, buildCircle, buildRoundedRect } from '@/components/illustrations/geometry';
import { AMBER, EMERALD, WHITE } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';
import { TiledRoof } from '@/components/illustrations/parts/TiledRoof';

const WINDOWS = [-69, -43, 26, 52].map((x) => buildRoundedRect(x, -34, 17, 18, 2)).join('');

/** A village school with a bell gable, 188 units wide, with its origin at the doorstep. */
export function SchoolBuilding(placement: PlacementProps): ReactElement {
  return (
    <Placement {...placement}>
      <Rect x={-80} y={-50} width={160} height={50} fill={AMBER[50]} />
      <TiledRoof x={-92} y={-49} width={184} height={31} />
      <Path d="M-26-45v-25l26-19 26 19v25z" fill={WHITE} />
      <Path d={`M-7-60q0-13 7-13t7 13z${buildCircle(0, -59, 2)}`} fill={AMBER[600]} />
      <Path d={WINDOWS + buildArch(-12, -36, 24, 36)} fill={EMERALD[700]} />
    </Placement>
  );
}
