import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { AMBER, BLUE, EMERALD } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Birds } from '@/components/illustrations/parts/Birds';
import { Hills } from '@/components/illustrations/parts/Hills';
import { Palmyra } from '@/components/illustrations/parts/Palmyra';
import { SchoolBuilding } from '@/components/illustrations/parts/SchoolBuilding';
import { Sun } from '@/components/illustrations/parts/Sun';
import { Tree } from '@/components/illustrations/parts/Tree';
import { WalkingPupil } from '@/components/illustrations/parts/WalkingPupil';

const FOOTPATH = 'M166 134h28q16 36 66 66H92q56-30 74-66z';

export function SchoolScene(): ReactElement {
  return (
    <>
      <Backdrop color={EMERALD[100]} />
      <Sun x={86} y={62} radius={27} color={AMBER[300]} haloColor={AMBER[100]} />
      <Birds x={214} y={34} color={EMERALD[700]} />
      <Hills top={118} color={EMERALD[200]} />
      <Tree x={312} y={140} />
      <Palmyra x={34} y={138} height={62} color={EMERALD[500]} />
      <Backdrop top={132} color={EMERALD[400]} />
      <SchoolBuilding x={180} y={134} />
      <Path d={FOOTPATH} fill={AMBER[200]} />
      <WalkingPupil x={148} y={181} variant="girl" color={BLUE[700]} />
      <WalkingPupil x={170} y={180} variant="boy" color={AMBER[800]} />
      <WalkingPupil x={204} y={175} variant="girl" color={EMERALD[700]} />
    </>
  );
}
