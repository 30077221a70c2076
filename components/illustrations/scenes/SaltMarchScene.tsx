import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import {
  AMBER,
  EMERALD,
  ORANGE,
  SKIN,
  SKY,
  SLATE,
  WHITE,
} from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Birds } from '@/components/illustrations/parts/Birds';
import { Person } from '@/components/illustrations/parts/Person';
import { Sea } from '@/components/illustrations/parts/Sea';
import { Stroke } from '@/components/illustrations/parts/Stroke';
import { Sun } from '@/components/illustrations/parts/Sun';

const SHORE = 'M0 112q120 0 200 16t160 8v64H0z';
const SURF = 'M0 108q120-2 200 14t160 6v72H0z';
const SALT_HEAPS =
  'M232 164l21-30q4-5 8 0l23 30zM282 172l17-23q3-4 6 0l18 23zM316 158l12-15q2-3 5 0l12 15z';
const SALT_SHADOWS = 'M259 132l25 32h-19zM304 148l19 24h-15zM332 142l13 16h-10z';
const MARCHERS = [
  { x: 52, y: 154, scale: 0.9, shirtColor: AMBER[500], trimColor: EMERALD[700] },
  { x: 146, y: 162, scale: 1.08, shirtColor: EMERALD[600], trimColor: AMBER[400] },
];

export function SaltMarchScene(): ReactElement {
  return (
    <>
      <Backdrop color={ORANGE[100]} />
      <Sun x={266} y={58} radius={19} color={ORANGE[400]} haloColor={ORANGE[200]} />
      <Birds x={92} y={52} color={ORANGE[800]} />
      <Sea top={92} rowSpacing={8} color={SKY[400]} waveColor={SKY[100]} />
      <Path d={SURF} fill={SKY[50]} />
      <Path d={SHORE} fill={AMBER[300]} />
      <Path d={SALT_HEAPS} fill={WHITE} />
      <Path d={SALT_SHADOWS} fill={SLATE[200]} />
      {MARCHERS.map((marcher) => (
        <Person
          key={marcher.x}
          {...marcher}
          variant="man"
          posture="walking"
          isTurned
          leftArm="onHip"
          skinColor={SKIN[500]}
        />
      ))}
      <Person
        x={102}
        y={158}
        variant="woman"
        isTurned
        rightArm="holding"
        garmentColor={ORANGE[700]}
      />
      <Stroke d="M226 72l-6 94" color={ORANGE[900]} width={2.6} />
      <Person
        x={193}
        y={166}
        scale={1.2}
        variant="man"
        posture="walking"
        isTurned
        rightArm="extended"
        trimColor={EMERALD[600]}
      />
    </>
  );
}
