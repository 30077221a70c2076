import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { buildRoundedRect, repeatPath } from '@/components/illustrations/geometry';
import {
  AMBER,
  CYAN,
  EMERALD,
  ORANGE,
  SKY,
  SLATE,
  WHITE,
} from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Birds } from '@/components/illustrations/parts/Birds';
import { Cloud } from '@/components/illustrations/parts/Cloud';
import { Palmyra } from '@/components/illustrations/parts/Palmyra';
import { Sea } from '@/components/illustrations/parts/Sea';
import { Stroke } from '@/components/illustrations/parts/Stroke';
import { Sun } from '@/components/illustrations/parts/Sun';

const TIER_COUNT = 2;
const ROOF_TIERS = repeatPath(
  TIER_COUNT,
  (index) => `M${122 + index * 24} ${92 - index * 20}l18-18h${80 - index * 48}l18 18z`,
);
const CORNICES = repeatPath(TIER_COUNT + 1, (index) =>
  buildRoundedRect(118 + index * 21, 91 - index * 20, 124 - index * 42, 4, 2),
);
const COLUMNS = repeatPath(4, (index) => `M${128 + index * 31} 94h11v44h-11z`);
const STEPS = repeatPath(3, (index) =>
  buildRoundedRect(122 - index * 8, 137 + index * 5, 116 + index * 16, 6, 1),
);
const GARLANDS = repeatPath(3, (index) => `M${139 + index * 31} 102q10 13 20 0`);
const SURF = 'M0 124q150-4 250 16q70 12 110 38v22H0z';
const BEACH = 'M0 127q150-3 246 17q66 14 114 46v10H0z';
const LAWN = 'M0 133q150-2 236 16q54 16 72 51H0z';
const SAILS = 'M306 120V86q18 14 22 34zM303 120V96q-10 10-12 24z';

export function SeasideMemorialScene(): ReactElement {
  return (
    <>
      <Backdrop color={SKY[200]} />
      <Sun x={104} y={56} radius={17} color={AMBER[300]} haloColor={SKY[100]} />
      <Cloud x={292} y={62} />
      <Birds x={226} y={56} color={SKY[700]} />
      <Sea top={104} rowSpacing={13} color={SKY[500]} waveColor={SKY[200]} />
      <Path d={SAILS + SURF} fill={WHITE} />
      <Path d="M288 122h44l-7 6h-31z" fill={ORANGE[900]} />
      <Path d={BEACH} fill={AMBER[200]} />
      <Path d={LAWN} fill={EMERALD[400]} />
      <Palmyra x={52} y={156} height={76} color={EMERALD[700]} />
      <Palmyra x={20} y={150} height={54} color={EMERALD[800]} />
      <Path d="M164 152h32l22 48h-76z" fill={AMBER[200]} />
      <Rect x={130} y={94} width={100} height={44} fill={CYAN[800]} />
      <Stroke d={GARLANDS} color={AMBER[400]} width={3} />
      <Path d={`${COLUMNS}M128 94h104v7H128z`} fill={AMBER[50]} />
      <Path d={ROOF_TIERS} fill={ORANGE[700]} />
      <Path d={CORNICES} fill={WHITE} />
      <Path d={STEPS} fill={SLATE[200]} />
    </>
  );
}
