import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { AMBER, BLUE, CYAN, EMERALD, ORANGE, SKIN, SKY } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Chalkboard } from '@/components/illustrations/parts/Chalkboard';
import { Cloud } from '@/components/illustrations/parts/Cloud';
import { Palmyra } from '@/components/illustrations/parts/Palmyra';
import { Person } from '@/components/illustrations/parts/Person';
import { SchoolBuilding } from '@/components/illustrations/parts/SchoolBuilding';
import { WaterPot } from '@/components/illustrations/parts/WaterPot';

const ROAD = 'M0 146q250 4 232-52h10q50 40 30 70q-16 26-72 36H0z';

export function VillageDonationsScene(): ReactElement {
  return (
    <>
      <Backdrop color={SKY[200]} />
      <Cloud x={120} y={58} />
      <Path d="M0 126q90-4 160-26q80-20 200 4v96H0z" fill={EMERALD[400]} />
      <Palmyra x={322} y={140} height={70} color={EMERALD[700]} />
      <Path d={ROAD} fill={AMBER[300]} />
      <SchoolBuilding x={237} y={95} scale={0.52} />
      <Person
        x={58}
        y={170}
        variant="woman"
        isTurned
        leftArm="overhead"
        shirtColor={AMBER[400]}
        garmentColor={ORANGE[700]}
      />
      <WaterPot x={58} y={85} scale={0.9} color={AMBER[600]} />
      <Chalkboard x={162} y={142} scale={0.56} />
      <Person
        x={106}
        y={172}
        variant="man"
        posture="walking"
        isTurned
        rightArm="extended"
        shirtColor={CYAN[700]}
        skinColor={SKIN[500]}
      />
      <Person
        x={216}
        y={172}
        scale={0.92}
        variant="girl"
        isTurned
        leftArm="extended"
        rightArm="raised"
        garmentColor={BLUE[700]}
      />
    </>
  );
}
