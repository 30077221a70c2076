import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { buildCircle, buildRoundedRect, repeatPath } from '@/components/illustrations/geometry';
import { AMBER, CYAN, EMERALD, SKY, WHITE } from '@/components/illustrations/palette';
import { BookStack } from '@/components/illustrations/parts/BookStack';
import { PaperSheet } from '@/components/illustrations/parts/PaperSheet';
import { PottedPlant } from '@/components/illustrations/parts/PottedPlant';
import { Room } from '@/components/illustrations/parts/Room';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const CHAINS = 'M122 52L94 116M122 52l28 64M238 68l-28 64M238 68l28 64';
const PANS = 'M90 116h64q-6 14-32 14t-32-14zM206 132h64q-6 14-32 14t-32-14z';
const STAND = `M177 46h6l3 102q16 2 18 10h-48q2-8 18-10z${buildRoundedRect(146, 157, 68, 8, 3)}${buildCircle(180, 44, 6)}`;
const SPEECH_BUBBLE = `${buildRoundedRect(104, 86, 36, 23, 9)}M113 108h10l-11 8z`;
const ELLIPSIS = repeatPath(3, (index) => buildCircle(113 + index * 9, 97.5, 2.4));

export function BalanceScaleScene(): ReactElement {
  return (
    <>
      <Room tone="emerald" />
      <BookStack x={42} y={162} scale={0.8} colors={[CYAN[700], AMBER[500], EMERALD[700]]} />
      <Stroke d={CHAINS} color={EMERALD[700]} width={1.5} />
      <Path d={SPEECH_BUBBLE} fill={SKY[500]} />
      <Path d={ELLIPSIS} fill={WHITE} />
      <PaperSheet x={234} y={135} scale={0.9} rotation={-12} color={AMBER[100]} />
      <PaperSheet x={241} y={135} scale={0.9} rotation={6} />
      <Path d={PANS} fill={AMBER[500]} />
      <Path d={STAND} fill={EMERALD[900]} />
      <Stroke d="M122 52l116 16" color={EMERALD[900]} width={5.5} />
      <Path
        d={buildCircle(180, 60, 7) + buildCircle(122, 52, 4.5) + buildCircle(238, 68, 4.5)}
        fill={AMBER[500]}
      />
      <PottedPlant x={320} y={162} />
    </>
  );
}
