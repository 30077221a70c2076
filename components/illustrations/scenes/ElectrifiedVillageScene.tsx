import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { AMBER, BLUE, EMERALD, ORANGE, SKY, SLATE } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Cottage } from '@/components/illustrations/parts/Cottage';
import { Hills } from '@/components/illustrations/parts/Hills';
import { OpenBook } from '@/components/illustrations/parts/OpenBook';
import { Palmyra } from '@/components/illustrations/parts/Palmyra';
import { Person } from '@/components/illustrations/parts/Person';
import { Stars } from '@/components/illustrations/parts/Stars';
import { Stroke } from '@/components/illustrations/parts/Stroke';
import { Sun } from '@/components/illustrations/parts/Sun';

const COTTAGES = [
  { x: 36, y: 150, scale: 0.75 },
  { x: 116, y: 160, scale: 1.1 },
  { x: 248, y: 158, scale: 1, isMirrored: true },
  { x: 326, y: 148, scale: 0.7 },
];
const WIRES = 'M0 58q80 20 150-12M0 72q84 18 154-14M182 46q90 42 178 22M178 58q92 42 182 24';

export function ElectrifiedVillageScene(): ReactElement {
  return (
    <>
      <Backdrop color={SKY[950]} />
      <Stars color={SKY[200]} />
      <Circle cx={304} cy={48} r={11} fill={AMBER[100]} />
      <Sun x={194} y={90} radius={34} color={SKY[800]} haloColor={SKY[900]} />
      <Hills top={136} color={EMERALD[900]} />
      <Palmyra x={72} y={150} height={52} color={EMERALD[700]} />
      <Palmyra x={292} y={150} height={48} color={EMERALD[700]} />
      <Backdrop top={146} color={EMERALD[800]} />
      <Ellipse cx={192} cy={165} rx={48} ry={9} fill={EMERALD[500]} />
      {COTTAGES.map((cottage) => (
        <Cottage
          key={cottage.x}
          {...cottage}
          wallColor={SLATE[500]}
          roofColor={ORANGE[800]}
          openingColor={AMBER[300]}
        />
      ))}
      <Path d="M184 86h20l36 79h-96z" fill={AMBER[200]} fillOpacity={0.3} />
      <Stroke d={WIRES} color={SLATE[400]} width={1} />
      <Stroke
        d="M166 164V40M150 47h32M154 58h24M166 80q26-18 28-2"
        color={SLATE[300]}
        width={3.5}
      />
      <Circle cx={194} cy={90} r={9} fill={AMBER[300]} />
      <Path d="M179 87q2-11 15-11t15 11z" fill={SLATE[50]} />
      <Person
        x={196}
        y={167}
        scale={0.82}
        variant="girl"
        posture="seated"
        leftArm="holding"
        rightArm="holding"
        garmentColor={BLUE[700]}
      />
      <OpenBook x={196} y={160} scale={0.24} color={ORANGE[600]} />
    </>
  );
}
