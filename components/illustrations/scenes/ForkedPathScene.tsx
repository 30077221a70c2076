import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { repeatPath } from '@/components/illustrations/geometry';
import { AMBER, CYAN, EMERALD, ORANGE, SKIN, WHITE } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Cloud } from '@/components/illustrations/parts/Cloud';
import { Cottage } from '@/components/illustrations/parts/Cottage';
import { Hills } from '@/components/illustrations/parts/Hills';
import { Palmyra } from '@/components/illustrations/parts/Palmyra';
import { Person } from '@/components/illustrations/parts/Person';
import { Stroke } from '@/components/illustrations/parts/Stroke';
import { Sun } from '@/components/illustrations/parts/Sun';
import { Tree } from '@/components/illustrations/parts/Tree';

const ROADS =
  'M104 200q36-36 34-54Q132 124 104 104h16q40 14 60 30q20-16 60-30h16q-34 22-42 42q-6 16 10 54z';
const OFFICE = `M86 80l26-15 26 15zM86 100h52v5H86z${repeatPath(5, (index) => `M${90 + index * 10} 79h4v22h-4z`)}`;

export function ForkedPathScene(): ReactElement {
  return (
    <>
      <Backdrop color={ORANGE[200]} />
      <Sun x={262} y={56} radius={17} color={AMBER[400]} haloColor={ORANGE[100]} />
      <Cloud x={28} y={60} color={ORANGE[100]} />
      <Hills top={98} amplitude={22} color={EMERALD[200]} />
      <Backdrop top={103} color={EMERALD[400]} />
      <Hills top={172} amplitude={22} color={EMERALD[600]} />
      <Path d={ROADS} fill={AMBER[300]} />
      <Rect x={91} y={79} width={42} height={22} fill={CYAN[800]} />
      <Path d={OFFICE} fill={WHITE} />
      <Cottage x={252} y={105} scale={0.65} />
      <Cottage x={298} y={108} scale={0.5} />
      <Palmyra x={330} y={140} height={64} color={EMERALD[700]} />
      <Tree x={42} y={152} scale={0.65} color={EMERALD[700]} />
      <Stroke d="M180 126V46" color={ORANGE[900]} width={5} />
      <Path d="M168 50h36l10 8-10 8h-36z" fill={EMERALD[700]} />
      <Path d="M192 71h-36l-10 8 10 8h36z" fill={ORANGE[600]} />
      <Person
        x={152}
        y={170}
        scale={0.72}
        variant="man"
        posture="walking"
        isTurned
        rightArm="extended"
        shirtColor={CYAN[700]}
        trimColor={ORANGE[600]}
        skinColor={SKIN[500]}
      />
    </>
  );
}
