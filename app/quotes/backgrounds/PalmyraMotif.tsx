import type { ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import {
  buildCircle,
  buildPolyline,
  getPolarPoint,
  repeatPath,
} from '@/components/illustrations/geometry';
import { AMBER, ORANGE } from '@/components/illustrations/palette';
import { Birds } from '@/components/illustrations/parts/Birds';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';

const SILHOUETTE = '#2b0c0a';
const FROND_COUNT = 9;
const FROND_VERTEX_COUNT = 19;
/** The angle that one fan-shaped frond spans, in turns. */
const FROND_SPREAD = 0.46;

/** Builds a frond that points `turns` clockwise from the x axis, with its stalk at the origin. */
function buildFrond(turns: number, stalkLength: number): string {
  const [x, y] = getPolarPoint(0, 0, stalkLength, turns);
  const fan = Array.from({ length: FROND_VERTEX_COUNT }, (_, index) => {
    const angle = turns + FROND_SPREAD * (index / (FROND_VERTEX_COUNT - 1) - 0.5);
    return getPolarPoint(x, y, index % 2 === 0 ? 8.5 : 3.6, angle);
  });
  const stalkLeft = getPolarPoint(x, y, 0.6, turns - 1 / 4);
  const stalkRight = getPolarPoint(x, y, 0.6, turns + 1 / 4);
  return `${buildPolyline([[0, 0], stalkLeft, ...fan, stalkRight])}z`;
}

/** Long and short fronds alternate around the crown. */
const CROWN = repeatPath(FROND_COUNT, (index) => {
  const turns = index / FROND_COUNT - 1 / 4;
  return buildFrond(turns, 12 + ((index * 3) % 5)) + buildFrond(turns + 0.5 / FROND_COUNT, 7);
});
const TRUNK = 'M-1.4 0h2.8q-.5 70 3 110h-8q2.5-40 2.2-110z';
const PALM = CROWN + buildCircle(0, 0, 8) + TRUNK;
const HUT = 'M214 336v-10h-4l10-12h18l10 12h-4v10z';

/** A palmyra with its origin at the centre of the crown. The ground hides the end of its trunk. */
function Palm({ color, ...placement }: PlacementProps & { color: string }): ReactElement {
  return (
    <Placement {...placement}>
      <Path d={PALM} fill={color} />
    </Placement>
  );
}

/** A palmyra grove at dusk. */
export function PalmyraMotif(): ReactElement {
  return (
    <>
      <Defs>
        <LinearGradient id="palmyra-glow" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={ORANGE[700]} stopOpacity={0} />
          <Stop offset={0.5} stopColor={ORANGE[600]} stopOpacity={0.7} />
          <Stop offset={1} stopColor={AMBER[400]} />
        </LinearGradient>
      </Defs>
      <Rect y={236} width={360} height={100} fill="url(#palmyra-glow)" />
      <Circle cx={160} cy={300} r={27} fill={AMBER[200]} fillOpacity={0.2} />
      <Circle cx={160} cy={300} r={18} fill={AMBER[100]} />
      <Placement x={196} y={280} scale={0.7}>
        <Birds x={0} y={0} color={SILHOUETTE} />
      </Placement>
      <Palm x={96} y={298} scale={0.42} color={ORANGE[800]} />
      <Palm x={114} y={307} scale={0.3} color={ORANGE[800]} />
      <Palm x={262} y={299} scale={0.4} color={ORANGE[800]} />
      <Path d="M0 324q70-6 150 2t210-4v38H0z" fill={ORANGE[800]} />
      <Palm x={24} y={264} scale={0.95} rotation={-2} color={SILHOUETTE} />
      <Palm x={63} y={285} scale={0.62} rotation={4} color={SILHOUETTE} />
      <Palm x={296} y={281} scale={0.68} rotation={-4} color={SILHOUETTE} isMirrored />
      <Palm x={338} y={262} scale={1} rotation={3} color={SILHOUETTE} />
      <Path d={`M0 332q90 6 180 3t180-4v29H0z${HUT}`} fill={SILHOUETTE} />
    </>
  );
}
