import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { buildArch, buildEllipse, buildRoundedRect } from '@/components/illustrations/geometry';
import { AMBER, CYAN, EMERALD, SKIN, SKY, WHITE } from '@/components/illustrations/palette';
import { Person } from '@/components/illustrations/parts/Person';
import { Room } from '@/components/illustrations/parts/Room';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const MINISTERS = [
  { x: 108, variant: 'man', trimColor: SKY[500], skinColor: SKIN[500] },
  { x: 156, variant: 'man', trimColor: EMERALD[500], rightArm: 'raised' },
  { x: 208, variant: 'woman', isMirrored: true, shirtColor: AMBER[400], garmentColor: CYAN[700] },
  { x: 254, variant: 'man', isMirrored: true, skinColor: SKIN[500] },
] as const;
const CHAIR_BACKS = MINISTERS.map(({ x }) => buildRoundedRect(x - 20, 84, 40, 50, 9)).join('');
const PAPERS = MINISTERS.map(({ x }) => `M${x - 11} 126h22l3 10h-28z`).join('');
const TABLE_FRAME = 'M54 142h252v7h-10v35h-10v-35H74v35H64v-35H54z';
const CEILING_FAN =
  buildEllipse(154, 41, 21, 2.6) +
  buildEllipse(206, 41, 21, 2.6) +
  buildEllipse(180, 41, 8, 5) +
  'M179 0h2v38h-2z';

export function CabinetTableScene(): ReactElement {
  return (
    <>
      <Room tone="amber" />
      <Path d={buildArch(20, 48, 40, 64) + buildArch(300, 48, 40, 64)} fill={SKY[300]} />
      <Stroke
        d="M40 48v64M20 76h40M16 112h48M320 48v64M300 76h40M296 112h48"
        color={WHITE}
        width={3}
      />
      <Path d={CEILING_FAN + CHAIR_BACKS} fill={EMERALD[800]} />
      {MINISTERS.map((minister) => (
        <Person
          key={minister.x}
          y={141}
          scale={1.25}
          posture="seated"
          isTurned
          leftArm="holding"
          rightArm="holding"
          {...minister}
        />
      ))}
      <Path d="M78 122h204l24 20H54z" fill={AMBER[600]} />
      <Rect x={66} y={148} width={228} height={30} rx={2} fill={AMBER[800]} />
      <Path d={TABLE_FRAME} fill={AMBER[950]} />
      <Path d={PAPERS} fill={WHITE} />
    </>
  );
}
