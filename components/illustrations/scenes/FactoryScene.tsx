import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import {
  buildCircle,
  buildRoundedRect,
  buildSpokes,
  repeatPath,
} from '@/components/illustrations/geometry';
import { AMBER, BLUE, CYAN, EMERALD, ORANGE, SKY, SLATE } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Cloud } from '@/components/illustrations/parts/Cloud';
import { Hills } from '@/components/illustrations/parts/Hills';
import { Shrubs } from '@/components/illustrations/parts/Shrubs';
import { Stroke } from '@/components/illustrations/parts/Stroke';
import { Sun } from '@/components/illustrations/parts/Sun';

const SAWTOOTH_ROOF = repeatPath(4, (index) => `M${92 + index * 32} 108l32-22v22z`);
const WINDOWS = repeatPath(5, (index) => buildRoundedRect(101 + index * 23, 118, 16, 14, 2));
const CHIMNEYS = 'M226 104l3-52h12l3 52zM250 104l3-38h11l3 38z';
const CHIMNEY_BANDS = 'M228.6 59h12.8l.3 6h-13.4zM252.5 72h12l.5 6h-13z';
const WAGON_POSITIONS = [62, 100, 138];
const WAGONS = WAGON_POSITIONS.map((x) => buildRoundedRect(x, 145, 34, 17, 3)).join('');
const WAGON_WINDOWS = WAGON_POSITIONS.map((x) =>
  repeatPath(3, (index) => `M${x + 4 + index * 10} 149h6v6h-6z`),
).join('');
const WHEELS = [...WAGON_POSITIONS, 178]
  .map((x) => buildCircle(x + 8, 163, 3.5) + buildCircle(x + 26, 163, 3.5))
  .join('');
const LOCOMOTIVE = 'M174 139h19v9h10v-8h6v8q6 2 5 9l4 5h-42v-20h-2z';

export function FactoryScene(): ReactElement {
  return (
    <>
      <Backdrop color={SKY[200]} />
      <Sun x={104} y={66} radius={21} color={AMBER[300]} haloColor={SKY[100]} />
      <Cloud x={240} y={47} scale={0.7} />
      <Cloud x={272} y={62} scale={0.9} />
      <Shrubs groundTop={156} />
      <Path d={CHIMNEYS + SAWTOOTH_ROOF} fill={ORANGE[700]} />
      <Path d={`${CHIMNEY_BANDS}M92 108h128v48H92z`} fill={AMBER[50]} />
      <Rect x={89} y={106} width={134} height={4} rx={2} fill={ORANGE[900]} />
      <Path d={`${WINDOWS}M220 100h54v56h-54z`} fill={CYAN[700]} />
      <Path
        d={buildCircle(247, 127, 10) + buildSpokes(247, 127, 10, 18, 8)}
        fill="none"
        stroke={AMBER[400]}
        strokeWidth={7}
      />
      <Backdrop top={156} color={EMERALD[400]} />
      <Hills top={190} amplitude={16} color={EMERALD[600]} />
      <Stroke d="M0 167h360M90 159h90" color={SLATE[600]} width={2} />
      <Path d={WAGONS} fill={BLUE[700]} />
      <Path d={LOCOMOTIVE + WHEELS} fill={SLATE[800]} />
      <Path d={`${WAGON_WINDOWS}M180 143h9v7h-9z`} fill={AMBER[200]} />
    </>
  );
}
