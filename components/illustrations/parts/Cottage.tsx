import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { buildArch, buildRoundedRect } from '@/components/illustrations/geometry';
import { AMBER, EMERALD, ORANGE } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';

const OPENINGS = buildArch(-16, -21, 12, 21) + buildRoundedRect(5, -20, 12, 11, 1.5);

interface CottageProps extends PlacementProps {
  wallColor?: string;
  roofColor?: string;
  openingColor?: string;
}

/** A small house, 66 units wide, with its origin at the centre of the base. */
export function Cottage({
  wallColor = AMBER[50],
  roofColor = ORANGE[700],
  openingColor = EMERALD[700],
  ...placement
}: CottageProps): ReactElement {
  return (
    <Placement {...placement}>
      <Rect x={-25} y={-28} width={50} height={28} fill={wallColor} />
      <Path d="M-33-26l15-21h36l15 21z" fill={roofColor} />
      <Path d={OPENINGS} fill={openingColor} />
    </Placement>
  );
}
