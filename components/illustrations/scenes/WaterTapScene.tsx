import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { buildCircle, buildRoundedRect, repeatPath } from '@/components/illustrations/geometry';
import { AMBER, CYAN, EMERALD, ORANGE, SKIN, SKY, SLATE } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Cloud } from '@/components/illustrations/parts/Cloud';
import { Cottage } from '@/components/illustrations/parts/Cottage';
import { Hills } from '@/components/illustrations/parts/Hills';
import { Person } from '@/components/illustrations/parts/Person';
import { WaterPot } from '@/components/illustrations/parts/WaterPot';

const QUEUED_POTS = [
  { x: 190, color: ORANGE[700] },
  { x: 220, color: EMERALD[700] },
];
const MORTAR = repeatPath(
  10,
  (index) => `M94 ${68 + index * 10}h28m${index % 2 === 0 ? -9 : -19} 0v-10`,
);
const CAP_AND_PLATFORM = buildRoundedRect(90, 51, 36, 7, 2) + buildRoundedRect(88, 158, 86, 9, 3);
const SPLASHES = buildCircle(141, 112, 1.8) + buildCircle(166, 110, 2) + buildCircle(171, 117, 1.4);

export function WaterTapScene(): ReactElement {
  return (
    <>
      <Backdrop color={SKY[100]} />
      <Circle cx={170} cy={110} r={88} fill={SKY[200]} />
      <Cloud x={190} y={58} scale={0.8} />
      <Hills top={134} color={EMERALD[300]} />
      <Cottage x={42} y={144} />
      <Backdrop top={144} color={AMBER[200]} />
      <Ellipse cx={146} cy={170} rx={50} ry={6} fill={SKY[300]} />
      <Rect x={94} y={56} width={28} height={104} fill={ORANGE[700]} />
      <Path d={MORTAR} stroke={ORANGE[300]} strokeWidth={1} />
      <Path d={CAP_AND_PLATFORM} fill={SLATE[500]} />
      <Path d={`M150 88h7l1 34h-9z${SPLASHES}`} fill={SKY[500]} />
      <Path
        d="M122 68h4v3h18q15 0 15 15v4h-11v-4q0-4-4-4h-18v3h-4zM135 72v-9h-7v-5h19v5h-7v9z"
        fill={AMBER[600]}
      />
      <WaterPot x={153} y={159} scale={1.35} color={AMBER[500]} />
      {QUEUED_POTS.map((pot) => (
        <WaterPot key={pot.x} {...pot} y={166} />
      ))}
      <Person
        x={256}
        y={167}
        scale={1.15}
        variant="woman"
        isTurned
        isMirrored
        leftArm="onHip"
        shirtColor={AMBER[400]}
        garmentColor={ORANGE[600]}
      />
      <Person
        x={312}
        y={167}
        scale={1.15}
        variant="man"
        isTurned
        isMirrored
        shirtColor={CYAN[700]}
        skinColor={SKIN[500]}
      />
      <WaterPot x={328} y={147} scale={0.8} color={AMBER[600]} />
    </>
  );
}
