import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { buildCircle, repeatPath } from '@/components/illustrations/geometry';
import { AMBER, BLUE, CYAN, EMERALD, ORANGE, SKIN } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Hills } from '@/components/illustrations/parts/Hills';
import { Person } from '@/components/illustrations/parts/Person';
import { Stroke } from '@/components/illustrations/parts/Stroke';
import { WaterPot } from '@/components/illustrations/parts/WaterPot';

const FAR_CANOPY = repeatPath(7, (index) =>
  buildCircle(54 + index * 42, 36 + 3 * (index - 3) ** 2, 32),
);
const NEAR_CANOPY = repeatPath(6, (index) =>
  buildCircle(80 + index * 40, 16 + 3.5 * (index - 2.5) ** 2, 30),
);
const TRUNK = 'M142 139q24-26 12-59l-36-24 10-6 40 20 6-24h14l4 24 40-20 10 6-36 24q-12 33 12 59z';
const AERIAL_ROOTS = [44, 62, 84, 112, 134, 228, 250, 278, 298, 318]
  .map((x, index) => `M${x} 60q3 20 0 ${index % 3 === 0 ? 78 : 42}`)
  .join('');

export function BanyanGatheringScene(): ReactElement {
  return (
    <>
      <Backdrop color={AMBER[100]} />
      <Hills top={124} color={EMERALD[200]} />
      <Backdrop top={136} color={EMERALD[400]} />
      <Ellipse cx={180} cy={162} rx={150} ry={22} fill={AMBER[300]} />
      <Stroke d={AERIAL_ROOTS} color={AMBER[700]} width={1.8} />
      <Path d={TRUNK} fill={ORANGE[900]} />
      <Path d={FAR_CANOPY} fill={EMERALD[700]} />
      <Path d={NEAR_CANOPY} fill={EMERALD[600]} />
      <Person
        x={114}
        y={163}
        scale={1.1}
        variant="man"
        posture="seated"
        isTurned
        rightArm="holding"
        trimColor={EMERALD[500]}
      />
      <Person
        x={180}
        y={168}
        scale={0.85}
        variant="girl"
        posture="seated"
        isTurned
        isMirrored
        garmentColor={BLUE[700]}
      />
      <Person
        x={244}
        y={164}
        scale={1.1}
        variant="woman"
        posture="seated"
        isTurned
        isMirrored
        rightArm="extended"
        shirtColor={EMERALD[700]}
        garmentColor={ORANGE[600]}
      />
      <Person
        x={298}
        y={166}
        scale={0.92}
        variant="man"
        isTurned
        isMirrored
        leftArm="onHip"
        shirtColor={CYAN[700]}
        skinColor={SKIN[500]}
      />
      <WaterPot x={66} y={164} scale={0.8} color={ORANGE[700]} />
    </>
  );
}
