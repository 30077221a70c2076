import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { buildCircle, buildSpokes } from '@/components/illustrations/geometry';
import { AMBER, SLATE } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const CHALK_HOUSE = 'M-38-38l22-20 22 20zM-32-38v22H0v-22M-20-16v-13h8v13M-42-16h84M26-16v-10';
const CHALK_SUN = buildCircle(28, -58, 5) + buildSpokes(28, -58, 8.5, 11.5, 8);
const CHALK_TREE = buildCircle(26, -33, 7);

/** A framed slate with a child's drawing, 116 by 84 units, with its origin at the bottom centre. */
export function Chalkboard(placement: PlacementProps): ReactElement {
  return (
    <Placement {...placement}>
      <Rect
        x={-54}
        y={-80}
        width={108}
        height={76}
        rx={4}
        fill={SLATE[800]}
        stroke={AMBER[700]}
        strokeWidth={8}
      />
      <Stroke d={CHALK_HOUSE + CHALK_SUN + CHALK_TREE} color={SLATE[50]} width={2.2} />
    </Placement>
  );
}
