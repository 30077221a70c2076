import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { buildPolyline, repeatPath, SCENE_WIDTH } from '@/components/illustrations/geometry';
import { EMERALD, ORANGE, SKY } from '@/components/illustrations/palette';

const PENNANT_COLORS = [ORANGE[600], EMERALD[500], SKY[500]];
const PENNANTS_PER_COLOR = 7;
const PENNANT_WIDTH = SCENE_WIDTH / (PENNANT_COLORS.length * PENNANTS_PER_COLOR);
const SAG = 22;

function getCordY(x: number, top: number): number {
  const fraction = x / SCENE_WIDTH;
  return top + 4 * SAG * fraction * (1 - fraction);
}

function buildPennant(index: number, top: number): string {
  const left = index * PENNANT_WIDTH;
  const right = left + PENNANT_WIDTH;
  const middle = (left + right) / 2;
  return `${buildPolyline([
    [left, getCordY(left, top)],
    [right, getCordY(right, top)],
    [middle, getCordY(middle, top) + 13],
  ])}z`;
}

/** Pennants strung across the scene from `top` at both edges. */
export function Bunting({ top }: { top: number }): ReactElement {
  return (
    <>
      {PENNANT_COLORS.map((color, colorIndex) => (
        <Path
          key={color}
          d={repeatPath(PENNANTS_PER_COLOR, (index) =>
            buildPennant(index * PENNANT_COLORS.length + colorIndex, top),
          )}
          fill={color}
        />
      ))}
    </>
  );
}
