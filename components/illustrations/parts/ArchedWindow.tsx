import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { buildArch } from '@/components/illustrations/geometry';
import { EMERALD, WHITE } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const OPENING = buildArch(-22, -64, 44, 64);

interface ArchedWindowProps extends PlacementProps {
  skyColor: string;
  frameColor?: string;
  foliageColor?: string;
}

/** A window onto treetops, 64 units tall, with its origin at the centre of the sill. */
export function ArchedWindow({
  skyColor,
  frameColor = WHITE,
  foliageColor = EMERALD[400],
  ...placement
}: ArchedWindowProps): ReactElement {
  return (
    <Placement {...placement}>
      <Path d={OPENING} fill={skyColor} />
      <Path d="M-22 0v-16q13-9 22 5q10-14 22-9V0z" fill={foliageColor} />
      <Stroke d={`${OPENING}M0-64V0M-22-36h44M-27 0h54`} color={frameColor} width={3} />
    </Placement>
  );
}
