import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { buildCircle, buildRoundedRect } from '@/components/illustrations/geometry';
import { AMBER, EMERALD, ORANGE, WHITE } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Birds } from '@/components/illustrations/parts/Birds';
import { Hills } from '@/components/illustrations/parts/Hills';
import { Palmyra } from '@/components/illustrations/parts/Palmyra';
import { Stroke } from '@/components/illustrations/parts/Stroke';
import { Sun } from '@/components/illustrations/parts/Sun';
import { TiledRoof } from '@/components/illustrations/parts/TiledRoof';

const WINDOWS = buildRoundedRect(138, 128, 17, 15, 2) + buildRoundedRect(205, 128, 17, 15, 2);
const PORCH_SEATS = 'M118 152h46v11h-46zM196 152h46v11h-46z';
const FOOTPATH = 'M167 163h26l27 37h-80z';
const KOLAM = `M180 174l14 7-14 8-14-8z${buildCircle(180, 181, 1)}`;

export function VillageHouseScene(): ReactElement {
  return (
    <>
      <Backdrop color={AMBER[100]} />
      <Sun x={262} y={84} radius={34} color={AMBER[400]} haloColor={AMBER[200]} />
      <Birds x={96} y={52} color={AMBER[700]} />
      <Hills top={138} color={EMERALD[200]} />
      <Palmyra x={58} y={160} height={86} color={EMERALD[700]} />
      <Palmyra x={26} y={160} height={58} color={EMERALD[500]} />
      <Palmyra x={312} y={160} height={72} color={EMERALD[700]} />
      <Path d="M0 158q180-14 360 0v42H0z" fill={EMERALD[400]} />
      <Rect x={124} y={112} width={112} height={50} fill={AMBER[50]} />
      <TiledRoof x={108} y={114} width={144} height={36} />
      <Rect x={169} y={126} width={22} height={36} rx={2} fill={EMERALD[800]} />
      <Path d={WINDOWS} fill={EMERALD[700]} />
      <Path d={PORCH_SEATS} fill={ORANGE[600]} />
      <Hills top={184} amplitude={16} color={EMERALD[600]} />
      <Path d={FOOTPATH} fill={AMBER[200]} />
      <Stroke d={KOLAM} color={WHITE} width={2} />
    </>
  );
}
