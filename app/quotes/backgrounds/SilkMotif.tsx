import type { ReactElement } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import {
  buildCircle,
  buildDotRing,
  buildStar,
  repeatPath,
} from '@/components/illustrations/geometry';
import { EMERALD } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';

const GOLD = { light: '#fbe7a1', dark: '#c8922e' };
const REPEAT_WIDTH = 24;
const REPEAT_COUNT = 15;

const STRIPES = 'M0 2h360v1H0zM0 5h360v2H0zM0 25h360v1H0zM0 27.5h360v2.5H0z';
const TOWER = 'v-4h2.5v-4h2.5v-4h2.5v-4h2l1.5-6 1.5 6h2v4h2.5v4h2.5v4h2.5v4z';
const TOWERS = repeatPath(REPEAT_COUNT, (index) => `M${1 + index * REPEAT_WIDTH} 0${TOWER}`);
const ROSETTES = repeatPath(REPEAT_COUNT, (index) => {
  const x = (index + 0.5) * REPEAT_WIDTH;
  return buildCircle(x, 16, 2.2) + buildDotRing(x, 16, 5, 1.4, 8);
});
const DIAMONDS = repeatPath(REPEAT_COUNT + 1, (index) =>
  buildStar(index * REPEAT_WIDTH, 16, 3.5, 1.5, 4),
);

const MANGO = 'c-8 0-9-11-1-14c3-1 3-5-1-5c8-4 17 19 2 19z';
const MANGO_COLUMN = repeatPath(6, (index) => {
  const y = 90 + index * 40;
  return `M0 ${y}${MANGO}${buildCircle(0.5, y - 6.5, 1.3)}${buildDotRing(0.5, y - 6.5, 3.6, 0.8, 8)}`;
});

/** The zari border along the top edge, with its row of towers pointing into the cloth. */
function TempleBorder(placement: PlacementProps): ReactElement {
  return (
    <Placement {...placement}>
      <Rect width={360} height={30} fill={EMERALD[900]} />
      <Path d={STRIPES + ROSETTES + DIAMONDS} fill="url(#silk-zari)" />
      <Placement x={360} y={29.5} rotation={180}>
        <Path d={TOWERS} fill="url(#silk-zari)" />
      </Placement>
    </Placement>
  );
}

function MangoColumn(placement: PlacementProps): ReactElement {
  return (
    <Placement {...placement}>
      <Path d={MANGO_COLUMN} fill={GOLD.dark} fillRule="evenodd" />
    </Placement>
  );
}

/** A Kanchipuram silk with temple borders and mango motifs woven in gold thread. */
export function SilkMotif(): ReactElement {
  return (
    <>
      <Defs>
        <LinearGradient id="silk-zari" x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={GOLD.dark} />
          <Stop offset={0.5} stopColor={GOLD.light} />
          <Stop offset={1} stopColor={GOLD.dark} />
        </LinearGradient>
      </Defs>
      <MangoColumn x={11} y={0} />
      <MangoColumn x={349} y={0} isMirrored />
      <TempleBorder x={0} y={0} />
      <TempleBorder x={360} y={360} rotation={180} />
    </>
  );
}
