import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { buildCircle, getPolarPoint, type Point } from '@/components/illustrations/geometry';
import { AMBER, EMERALD } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const DOT_SPACING = 12;
/** The distance from a dot to the diagonal lines that pass it. */
const LOOP_RADIUS = 4.24;
/** Clockwise from the right, a quarter turn apart. */
const NEIGHBOUR_OFFSETS: Point[] = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];

interface KolamPaths {
  lines: string;
  dots: string;
}

/** Builds the line around one dot. It crosses over towards each neighbour and curves elsewhere. */
function buildLoop([x, y]: Point, hasNeighbours: boolean[]): string {
  const sides = hasNeighbours.map((hasNeighbour, sideIndex) => {
    const crossing = getPolarPoint(x, y, DOT_SPACING / 2, sideIndex / 4).join(' ');
    const end = getPolarPoint(x, y, LOOP_RADIUS, sideIndex / 4 + 1 / 8).join(' ');
    return hasNeighbour ? `L${crossing}L${end}` : `A${LOOP_RADIUS} ${LOOP_RADIUS} 0 0 1 ${end}`;
  });
  return `M${getPolarPoint(x, y, LOOP_RADIUS, -1 / 8).join(' ')}${sides.join('')}`;
}

/** Builds a sikku kolam with a dot at each `o` of `rows`. The origin is the top left position. */
function buildKolam(rows: string[]): KolamPaths {
  const paths = { lines: '', dots: '' };
  for (const [rowIndex, row] of rows.entries()) {
    for (const { index: columnIndex } of row.matchAll(/o/g)) {
      const centre: Point = [columnIndex * DOT_SPACING, rowIndex * DOT_SPACING];
      const hasNeighbours = NEIGHBOUR_OFFSETS.map(
        ([dx, dy]) => rows[rowIndex + dy]?.[columnIndex + dx] === 'o',
      );
      paths.lines += buildLoop(centre, hasNeighbours);
      paths.dots += buildCircle(...centre, 1.3);
    }
  }
  return paths;
}

// prettier-ignore
const CREST = buildKolam([
  '......o......',
  '.o...ooo...o.',
  'ooo.ooooo.ooo',
  '.o...ooo...o.',
  '......o......',
]);
// prettier-ignore
const CORNER = buildKolam([
  'oooo',
  'ooo.',
  'ooo.',
  'o...',
]);
const FRAME = 'M22 70v220M338 70v220M70 338h70M220 338h70';

function Kolam({ paths, ...placement }: PlacementProps & { paths: KolamPaths }): ReactElement {
  return (
    <Placement {...placement}>
      <Stroke d={paths.lines} color={EMERALD[100]} width={1} />
      <Path d={paths.dots} fill={AMBER[400]} />
    </Placement>
  );
}

/** Rice-flour kolams, whose lines loop around a grid of dots. */
export function KolamMotif(): ReactElement {
  return (
    <>
      <Stroke d="M9 9h342v342H9z" color={EMERALD[600]} width={0.8} />
      <Stroke d={FRAME} color={AMBER[300]} width={0.7} />
      <Kolam paths={CREST} x={108} y={22} />
      <Kolam paths={CORNER} x={22} y={22} />
      <Kolam paths={CORNER} x={338} y={22} rotation={90} />
      <Kolam paths={CORNER} x={338} y={338} rotation={180} />
      <Kolam paths={CORNER} x={22} y={338} rotation={270} />
    </>
  );
}
