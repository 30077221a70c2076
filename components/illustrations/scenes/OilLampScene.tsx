import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { buildDotRing } from '@/components/illustrations/geometry';
import { EMERALD } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { ClayLamp } from '@/components/illustrations/parts/ClayLamp';

const DOT_RING = buildDotRing(180, 92, 108, 1.8, 36);

export function OilLampScene(): ReactElement {
  return (
    <>
      <Backdrop color={EMERALD[900]} />
      <Circle cx={180} cy={92} r={128} fill={EMERALD[800]} />
      <Circle cx={180} cy={92} r={88} fill={EMERALD[700]} />
      <Circle cx={180} cy={92} r={52} fill={EMERALD[600]} />
      <Path d={DOT_RING} fill={EMERALD[300]} />
      <Backdrop top={161} color={EMERALD[950]} />
      <ClayLamp x={180} y={164} />
    </>
  );
}
