import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { buildEllipse } from '@/components/illustrations/geometry';
import { AMBER, BLUE, EMERALD, RED, SKIN, SKY } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Bunting } from '@/components/illustrations/parts/Bunting';
import { Person } from '@/components/illustrations/parts/Person';
import { SchoolBuilding } from '@/components/illustrations/parts/SchoolBuilding';
import { Shrubs } from '@/components/illustrations/parts/Shrubs';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const WARM_BALLOONS = buildEllipse(94, 72, 10, 12) + buildEllipse(306, 70, 8, 10);
const COOL_BALLOONS = buildEllipse(266, 70, 10, 12) + buildEllipse(48, 78, 8, 10);
const BALLOON_STRINGS = 'M94 84q-2 12 5 22M266 82q2 12-5 24M306 80q-4 10 0 22M48 88q4 10 0 22';
const PUPILS = [
  { x: 120, variant: 'boy', skinColor: SKIN[500] },
  { x: 180, variant: 'girl' },
  { x: 240, variant: 'boy', isMirrored: true },
] as const;

export function SchoolCelebrationScene(): ReactElement {
  return (
    <>
      <Backdrop color={AMBER[200]} />
      <Circle cx={180} cy={112} r={98} fill={AMBER[300]} />
      <Shrubs groundTop={114} />
      <Backdrop top={106} color={EMERALD[400]} />
      <SchoolBuilding x={180} y={107} scale={0.72} />
      <Ellipse cx={180} cy={168} rx={116} ry={17} fill={EMERALD[300]} />
      <Bunting top={6} />
      <Stroke d={BALLOON_STRINGS} color={AMBER[800]} width={1} />
      <Path d={WARM_BALLOONS} fill={RED[600]} />
      <Path d={COOL_BALLOONS} fill={SKY[500]} />
      {PUPILS.map((pupil) => (
        <Person
          key={pupil.x}
          {...pupil}
          y={176}
          leftArm="raised"
          rightArm="raised"
          shirtColor={SKY[200]}
          garmentColor={BLUE[700]}
        />
      ))}
    </>
  );
}
