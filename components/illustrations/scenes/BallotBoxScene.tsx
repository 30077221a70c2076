import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { buildRoundedRect } from '@/components/illustrations/geometry';
import {
  AMBER,
  BLUE,
  CYAN,
  EMERALD,
  ORANGE,
  SKIN,
  SLATE,
  WHITE,
} from '@/components/illustrations/palette';
import { Person } from '@/components/illustrations/parts/Person';
import { PottedPlant } from '@/components/illustrations/parts/PottedPlant';
import { Room } from '@/components/illustrations/parts/Room';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PADLOCK = buildRoundedRect(171, 126, 18, 15, 3);

export function BallotBoxScene(): ReactElement {
  return (
    <>
      <Room tone="sky" />
      <Person x={46} y={166} variant="man" isTurned shirtColor={CYAN[700]} skinColor={SKIN[500]} />
      <Person
        x={102}
        y={167}
        scale={1.1}
        variant="woman"
        isTurned
        rightArm="raised"
        shirtColor={AMBER[400]}
        garmentColor={ORANGE[700]}
      />
      <Person
        x={260}
        y={167}
        scale={1.1}
        variant="man"
        isTurned
        isMirrored
        rightArm="holding"
        shirtColor={BLUE[700]}
      />
      <PottedPlant x={322} y={162} />
      <Rect x={136} y={106} width={88} height={60} rx={4} fill={EMERALD[700]} />
      <Path d="M143 88h74l12 16h-98z" fill={EMERALD[500]} />
      <Path
        d={buildRoundedRect(131, 103, 98, 11, 2) + buildRoundedRect(154, 93, 52, 5, 2.5)}
        fill={EMERALD[900]}
      />
      <Path d="M168 42l39 8-10 47h-39z" fill={WHITE} />
      <Stroke d="M171 51l28 6M164 86l29 6" color={SLATE[300]} width={2.5} />
      <Stroke d="M172 68l6 10 16-12" color={BLUE[700]} width={4.5} />
      <Stroke d="M175 127v-6a5 5 0 0 1 10 0v6" color={SLATE[200]} width={2.5} />
      <Path d={PADLOCK} fill={AMBER[400]} />
      <Stroke d="M180 131v5" color={AMBER[800]} width={2.5} />
    </>
  );
}
