import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { buildDotRing, repeatPath } from '@/components/illustrations/geometry';
import { AMBER, EMERALD, ORANGE, SKY } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Birds } from '@/components/illustrations/parts/Birds';
import { ClayLamp } from '@/components/illustrations/parts/ClayLamp';
import { Hills } from '@/components/illustrations/parts/Hills';
import { Palmyra } from '@/components/illustrations/parts/Palmyra';
import { Sea } from '@/components/illustrations/parts/Sea';
import { Stroke } from '@/components/illustrations/parts/Stroke';
import { Sun } from '@/components/illustrations/parts/Sun';

const REFLECTION = repeatPath(
  3,
  (index) => `M${228 + index * 6} ${127 + index * 7}h${44 - index * 12}`,
);
const PETALS = [112, 126, 198, 212]
  .map((x, index) => buildDotRing(x, 157 + (index % 2) * 3, 2.8, 2, 5))
  .join('');

export function SunsetLampScene(): ReactElement {
  return (
    <>
      <Backdrop color={AMBER[950]} />
      <Circle cx={250} cy={98} r={190} fill={ORANGE[900]} />
      <Circle cx={250} cy={98} r={128} fill={ORANGE[800]} />
      <Sun x={250} y={98} radius={24} color={ORANGE[400]} haloColor={ORANGE[700]} />
      <Birds x={226} y={56} color={ORANGE[300]} />
      <Sea top={120} rowSpacing={8} color={SKY[950]} waveColor={SKY[900]} />
      <Stroke d={REFLECTION} color={ORANGE[400]} width={2.5} />
      <Hills top={156} amplitude={14} color={EMERALD[950]} />
      <Palmyra x={48} y={156} height={82} color={EMERALD[950]} />
      <Palmyra x={326} y={158} height={70} color={EMERALD[950]} />

      <ClayLamp x={162} y={162} scale={0.8} />
      <Path d={PETALS} fill={AMBER[50]} />
    </>
  );
}
