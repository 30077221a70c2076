import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { buildArch, buildCircle, repeatPath } from '@/components/illustrations/geometry';
import { AMBER, EMERALD, ORANGE, SKY, WHITE } from '@/components/illustrations/palette';
import { ArchedWindow } from '@/components/illustrations/parts/ArchedWindow';
import { Cottage } from '@/components/illustrations/parts/Cottage';
import { Palmyra } from '@/components/illustrations/parts/Palmyra';
import { PottedPlant } from '@/components/illustrations/parts/PottedPlant';
import { Room } from '@/components/illustrations/parts/Room';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const DOORWAY = buildArch(208, 44, 64, 107);
const CHAIR_FRAME = 'M110 164v-54h10M174 164v-54h-10M110 140h64';
const TUFTS = repeatPath(
  3,
  (index) => buildCircle(132, 76 + index * 15, 1.6) + buildCircle(152, 76 + index * 15, 1.6),
);

export function EmptyChairScene(): ReactElement {
  return (
    <>
      <Room tone="amber" />
      <ArchedWindow x={44} y={114} skyColor={SKY[200]} />
      <Path d={DOORWAY} fill={SKY[200]} />
      <Circle cx={254} cy={76} r={10} fill={AMBER[400]} />
      <Path d="M208 118q30-12 64-4v37h-64z" fill={EMERALD[400]} />
      <Cottage x={252} y={118} scale={0.42} />
      <Palmyra x={223} y={120} height={32} color={EMERALD[700]} />
      <Path d="M246 118h6q-12 12 12 33h-44q2-20 26-33z" fill={AMBER[200]} />
      <Path d="M208 150h64l-12 50H140z" fill={EMERALD[400]} />
      <Stroke d="M208 150V76a32 32 0 0 1 64 0v74" color={WHITE} width={5} />
      <Ellipse cx={142} cy={165} rx={48} ry={6} fill={EMERALD[800]} />
      <Path
        d={buildArch(117, 48, 50, 80)}
        fill={ORANGE[700]}
        stroke={ORANGE[900]}
        strokeWidth={6}
      />
      <Path d={TUFTS + buildCircle(142, 42, 4.5)} fill={AMBER[500]} />
      <Rect x={111} y={122} width={62} height={16} rx={6} fill={ORANGE[600]} />
      <Stroke d={CHAIR_FRAME} color={ORANGE[900]} width={7} />
      <PottedPlant x={318} y={162} scale={1.1} />
    </>
  );
}
