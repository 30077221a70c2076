import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { buildStar, repeatPath } from '@/components/illustrations/geometry';

const STAR_COUNT = 22;
// The strides are coprime with the ranges, which scatters the stars without a random source.
const STAR_FIELD = repeatPath(STAR_COUNT, (index) => {
  const radius = 1.6 + (index % 3) * 0.8;
  return buildStar(
    8 + ((index * 131) % 347),
    12 + ((index * index * 29) % 71),
    radius,
    radius * 0.4,
    4,
  );
});

export function Stars({ color }: { color: string }): ReactElement {
  return <Path d={STAR_FIELD} fill={color} />;
}
