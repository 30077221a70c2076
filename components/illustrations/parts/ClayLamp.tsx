import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { buildCircle, repeatPath } from '@/components/illustrations/geometry';
import { AMBER, ORANGE } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const DOTS = repeatPath(7, (index) =>
  buildCircle((index - 3) * 12, -19 - 0.7 * (index - 3) ** 2, 2),
);

/** A lit clay lamp, 125 units tall, with its origin at the centre of its base. */
export function ClayLamp(placement: PlacementProps): ReactElement {
  return (
    <Placement {...placement}>
      <Path d="M0-125c6 24 24 36 24 56a24 24 0 0 1-48 0c0-20 18-32 24-56z" fill={AMBER[400]} />
      <Path d="M0-89c3 12 12 17 12 28a12 12 0 0 1-24 0c0-11 9-16 12-28z" fill={AMBER[50]} />
      <Rect x={-24} y={-9} width={48} height={9} rx={4} fill={ORANGE[900]} />
      <Path d="M-60-41h120q-8 36-60 36t-60-36z" fill={ORANGE[700]} />
      <Ellipse cy={-41} rx={61} ry={8} fill={ORANGE[600]} />
      <Ellipse cy={-41} rx={50} ry={4.5} fill={ORANGE[900]} />
      <Stroke d="M0-41v-13" color={AMBER[950]} width={3} />
      <Path d={DOTS} fill={AMBER[200]} />
    </Placement>
  );
}
