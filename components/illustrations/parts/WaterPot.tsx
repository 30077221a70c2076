import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { buildEllipse } from '@/components/illustrations/geometry';
import { AMBER } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const BODY = `${buildEllipse(0, -12, 14, 12)}M-9-30H9l-4 5v4H-5v-4z`;

/** A round pot, 30 units tall, with its origin at the centre of the base. */
export function WaterPot({
  color,
  ...placement
}: PlacementProps & { color: string }): ReactElement {
  return (
    <Placement {...placement}>
      <Path d={BODY} fill={color} />
      <Stroke d="M-11-15q11 5 22 0M-4-24h8" color={AMBER[100]} width={1.5} />
    </Placement>
  );
}
