import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { buildCircle } from '@/components/illustrations/geometry';
import { EMERALD } from '@/components/illustrations/palette';

interface ShrubsProps {
  /** The y coordinate of the ground, which must be drawn afterwards to cover the lower halves. */
  groundTop: number;
}

/** Round foliage that frames the left and right edges. */
export function Shrubs({ groundTop }: ShrubsProps): ReactElement {
  return (
    <>
      <Path
        d={buildCircle(40, groundTop - 23, 34) + buildCircle(322, groundTop - 25, 36)}
        fill={EMERALD[300]}
      />
      <Path
        d={buildCircle(8, groundTop - 11, 26) + buildCircle(354, groundTop - 11, 24)}
        fill={EMERALD[500]}
      />
    </>
  );
}
