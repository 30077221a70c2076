import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { buildCircle } from '@/components/illustrations/geometry';
import { EMERALD, SKIN } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';

const CANOPY = buildCircle(0, -82, 30) + buildCircle(-24, -62, 21) + buildCircle(25, -62, 22);

/** A shade tree, 112 units tall, with its origin at the foot of the trunk. */
export function Tree({
  color = EMERALD[600],
  ...placement
}: PlacementProps & { color?: string }): ReactElement {
  return (
    <Placement {...placement}>
      <Rect x={-4} y={-58} width={8} height={58} fill={SKIN[700]} />
      <Path d={CANOPY} fill={color} />
    </Placement>
  );
}
