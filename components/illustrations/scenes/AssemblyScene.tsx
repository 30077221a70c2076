import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { buildArch, repeatPath } from '@/components/illustrations/geometry';
import { AMBER, CYAN, EMERALD, SKY, SLATE, WHITE } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Birds } from '@/components/illustrations/parts/Birds';
import { Crowd } from '@/components/illustrations/parts/Crowd';
import { NationalFlag } from '@/components/illustrations/parts/NationalFlag';
import { Shrubs } from '@/components/illustrations/parts/Shrubs';

const WINDOWS = [76, 95, 114, 235, 254, 273].map((x) => buildArch(x, 122, 11, 26)).join('');
const COLUMNS = repeatPath(6, (index) => `M${134 + index * 16.8} 98h8v64h-8z`);
const PEDIMENT = 'M126 99l54-28 54 28z';

export function AssemblyScene(): ReactElement {
  return (
    <>
      <Backdrop color={SKY[100]} />
      <Circle cx={180} cy={112} r={92} fill={SKY[200]} />
      <Birds x={272} y={54} color={SKY[700]} />
      <Shrubs groundTop={165} />
      <NationalFlag x={180} y={37} poleHeight={40} />
      <Rect x={66} y={110} width={228} height={56} fill={SLATE[50]} />
      <Rect x={62} y={105} width={236} height={7} rx={2} fill={SLATE[300]} />
      <Path d={WINDOWS} fill={CYAN[700]} />
      <Rect x={135} y={96} width={90} height={70} fill={CYAN[800]} />
      <Path d={COLUMNS + PEDIMENT} fill={WHITE} />
      <Circle cx={180} cy={88} r={5} fill={AMBER[500]} />
      <Rect x={126} y={159} width={108} height={7} fill={SLATE[200]} />
      <Backdrop top={165} color={EMERALD[400]} />
      <Crowd x={0} y={173} />
    </>
  );
}
