import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import {
  buildCircle,
  buildRoundedRect,
  buildSpokes,
  buildStar,
  repeatPath,
  type Point,
} from '@/components/illustrations/geometry';
import { AMBER, EMERALD, ORANGE, SKY, SLATE, WHITE } from '@/components/illustrations/palette';
import { ArchedWindow } from '@/components/illustrations/parts/ArchedWindow';
import { Room } from '@/components/illustrations/parts/Room';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const HUB: Point = [212, 94];
const SPOKES = buildSpokes(...HUB, 0, 52, 12);
const LACING = buildStar(...HUB, 50, 36, 12);
const FRAME = 'M196 152l12-60h8l12 60h-8l-8-42-8 42zM106 152v-34h7v34zM126 152v-34h7v34z';
const BASE = `${buildRoundedRect(94, 149, 166, 9, 3)}M104 157h14v7h-14zM236 157h14v7h-14z`;
const COTTON = repeatPath(5, (index) => buildCircle(28 + index * 9, 139 - (index % 2) * 7, 8));

export function SpinningWheelScene(): ReactElement {
  return (
    <>
      <Room tone="cyan" />
      <ArchedWindow x={318} y={108} skyColor={AMBER[200]} frameColor={SKY[950]} />
      <Stroke d="M120 122L173 60M120 128l84 17" color={WHITE} width={1.3} />
      <Stroke d={LACING} color={AMBER[50]} width={1.2} />
      <Stroke d={SPOKES} color={AMBER[300]} width={3.5} />
      <Stroke d={buildCircle(...HUB, 52)} color={AMBER[400]} width={5} />
      <Path d={FRAME} fill={ORANGE[600]} />
      <Path d={BASE} fill={ORANGE[700]} />
      <Path d={buildCircle(...HUB, 10)} fill={AMBER[500]} />
      <Stroke d="M212 94l17 13h10" color={ORANGE[900]} width={4.5} />
      <Stroke d="M84 125h54" color={SLATE[300]} width={2} />
      <Path d="M88 125q18-15 36 0q-18 15-36 0z" fill={WHITE} />
      <Stroke d="M88 125q-10-14-20-6t-14 10" color={WHITE} width={1.3} />
      <Path d={COTTON} fill={WHITE} />
      <Path d="M18 141h56q-2 23-16 23H34q-14 0-16-23z" fill={AMBER[600]} />
      <Stroke d="M23 148h46M27 156h38" color={AMBER[800]} width={1.5} />
      <Path
        d={repeatPath(3, (index) =>
          buildRoundedRect(290 + index * 3, 154 - index * 11, 54 - index * 6, 10, 4),
        )}
        fill={AMBER[50]}
      />
      <Path d={repeatPath(3, (index) => `M326 ${154 - index * 11}h4v10h-4z`)} fill={EMERALD[500]} />
    </>
  );
}
