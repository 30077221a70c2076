import type { ReactElement } from 'react';
import { Defs, Ellipse, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import {
  buildCircle,
  buildEllipse,
  buildRoundedRect,
  buildSpokes,
  buildStar,
  repeatPath,
} from '@/components/illustrations/geometry';
import { AMBER, EMERALD, ORANGE, SKY, SLATE, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const WOOD = { light: '#dfae6c', dark: '#b97c3c', grain: '#7a4a1c' };
const WIRE_Y = 334;

const OPENINGS = buildRoundedRect(14, 14, 332, 296, 10) + buildRoundedRect(14, 320, 332, 28, 8);
const GRAIN =
  'M20 5q70 3 140 0t170 2M60 9.5q90-2 190 0M5 30q3 80 0 150t2 150M9.5 90q-2 70 0 150' +
  'M355 24q-3 90 0 160t-2 140M350.5 60q2 60 0 170M30 315q120-3 290 0M40 354q140 3 280 0';
const PAPER_PLANE = 'M104 34l32-9-17 24-5-10zM114 39l22-14M114 39l-1 8 4-3';
const PLANE_TRAIL = 'M28 48c14 4 34 0 34-11s-16-8-11 3 32 8 52 1';
const SUN = buildCircle(318, 36, 7) + buildSpokes(318, 36, 10.5, 15, 10);
const STARS = buildStar(278, 32, 5, 2.2, 5) + buildStar(256, 43, 3.5, 1.5, 5);
const BOOK =
  'M48 283q-9-6-20-3v17q11-3 20 3 9-6 20-3v-17q-11-3-20 3v17M33 286q5-1 10 1M33 291q5-1 10 1M53 287q5-2 10-1M53 292q5-2 10-1';

const BEAD_GROUPS = [
  { x: 26, count: 3, color: ORANGE[600] },
  { x: 68, count: 2, color: AMBER[400] },
  { x: 222, count: 2, color: AMBER[50] },
  { x: 278, count: 2, color: SKY[400] },
  { x: 306, count: 3, color: EMERALD[500] },
].map(({ x, count, color }) => ({
  color,
  beads: repeatPath(count, (index) => buildEllipse(x + index * 14, WIRE_Y, 6.8, 9.5)),
  highlights: repeatPath(count, (index) => buildEllipse(x + index * 14 - 2, WIRE_Y - 4, 1.5, 2.5)),
}));
const BEAD_HIGHLIGHTS = BEAD_GROUPS.map((group) => group.highlights).join('');

/** A school slate with counting beads in its wooden frame, and chalk drawings in its corners. */
export function SlateMotif(): ReactElement {
  return (
    <>
      <Defs>
        <LinearGradient id="slate-wood" x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={WOOD.light} />
          <Stop offset={1} stopColor={WOOD.dark} />
        </LinearGradient>
        <RadialGradient id="slate-dust">
          <Stop offset={0} stopColor={WHITE} stopOpacity={0.07} />
          <Stop offset={1} stopColor={WHITE} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={130} cy={130} rx={150} ry={70} fill="url(#slate-dust)" />
      <Ellipse cx={250} cy={230} rx={120} ry={55} fill="url(#slate-dust)" />
      <Stroke d={`M14 ${WIRE_Y}h332`} color={SLATE[400]} width={1.5} />
      {BEAD_GROUPS.map(({ color, beads }) => (
        <Path key={color} d={beads} fill={color} />
      ))}
      <Path d={BEAD_HIGHLIGHTS} fill={WHITE} fillOpacity={0.5} />
      <Path d={`M0 0h360v360H0z${OPENINGS}`} fill="url(#slate-wood)" fillRule="evenodd" />
      <Path d={GRAIN} fill="none" stroke={WOOD.grain} strokeWidth={0.6} strokeOpacity={0.35} />
      <Stroke d={OPENINGS} color={WOOD.grain} width={1.5} />

      <Path
        d={PLANE_TRAIL}
        fill="none"
        stroke={SLATE[400]}
        strokeDasharray="3 4"
        strokeLinecap="round"
      />
      <Stroke d={PAPER_PLANE + STARS} color={SLATE[200]} width={1.1} />
      <Stroke d={SUN} color={AMBER[200]} width={1.3} />
      <Stroke d={BOOK} color={SKY[200]} width={1.1} />
      <Stroke d="M258 297q6-10 10-3t10-1 10 1 12 3" color={SLATE[400]} width={1.1} />
      <Stroke d="M303 296l26-12" color={SLATE[50]} width={5} />
    </>
  );
}
