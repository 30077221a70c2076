import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { EMERALD, ORANGE } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';

const LEAVES =
  'M0-18q-11-20 0-40q11 20 0 40zM-1-18q-20-8-20-32q18 10 20 32zM1-18q2-22 20-32q0 24-20 32z';

/** A plant 58 units tall, with its origin at the centre of the pot's base. */
export function PottedPlant(placement: PlacementProps): ReactElement {
  return (
    <Placement {...placement}>
      <Path d={LEAVES} fill={EMERALD[500]} />
      <Path d="M-14-22h28v6h-2L9 0H-9l-3-16h-2z" fill={ORANGE[400]} />
    </Placement>
  );
}
