import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { buildCircle, buildSpokes } from '@/components/illustrations/geometry';
import { NATIONAL_FLAG, SLATE, WHITE } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const CHAKRA = buildCircle(14.5, 10, 2.6) + buildSpokes(14.5, 10, 0, 2.6, 24);

/** The flag of India, with its origin at the top of the pole. */
export function NationalFlag({
  poleHeight,
  ...placement
}: PlacementProps & { poleHeight: number }): ReactElement {
  return (
    <Placement {...placement}>
      <Stroke d={`M0 0V${poleHeight}`} color={SLATE[700]} width={2} />
      <Path d="M1 1h27v6H1z" fill={NATIONAL_FLAG.saffron} />
      <Path d="M1 7h27v6H1z" fill={WHITE} />
      <Path d="M1 13h27v6H1z" fill={NATIONAL_FLAG.green} />
      <Path d={CHAKRA} fill="none" stroke={NATIONAL_FLAG.navy} strokeWidth={0.25} />
    </Placement>
  );
}
