import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { buildCircle } from '@/components/illustrations/geometry';
import { AMBER, RED, SKIN, SLATE, WHITE } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const HEAD = buildCircle(0, -37, 6);
const BRAIDS = 'M-6-36l2.5 1-2.3 7.5-2.5-1zM3.5-35l2.5-1 2.3 7.5-2.5 1z';
const RIBBONS = buildCircle(-7, -28, 1.8) + buildCircle(7, -28, 1.8);

interface WalkingPupilProps extends PlacementProps {
  variant: 'boy' | 'girl';
  color: string;
}

/** A pupil with a school bag, seen from behind, with the origin between the feet. */
export function WalkingPupil({ variant, color, ...placement }: WalkingPupilProps): ReactElement {
  const isGirl = variant === 'girl';

  return (
    <Placement {...placement}>
      <Stroke d="M-3-11V0M3-11V0M-7-27l-3 11M7-27l3 11" color={SKIN[700]} width={3.2} />
      <Path d={isGirl ? 'M-6-19h12l4 13h-20z' : 'M-6-19h12v10h-12z'} fill={color} />
      <Rect x={-7.5} y={-31} width={15} height={14} rx={4} fill={WHITE} />
      <Rect x={-4.5} y={-28} width={9} height={11} rx={2.5} fill={AMBER[500]} />
      <Path d={isGirl ? HEAD + BRAIDS : HEAD} fill={SLATE[800]} />
      {isGirl && <Path d={RIBBONS} fill={RED[600]} />}
    </Placement>
  );
}
