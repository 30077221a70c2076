import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { buildRoundedRect, repeatPath } from '@/components/illustrations/geometry';
import { AMBER } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';

const BOOK_HEIGHT = 15;

function getBookX(index: number): number {
  return -34 + (index % 2) * 6;
}

/** One book for each of `colors`, bottom first, with the origin at the centre of the base. */
export function BookStack({
  colors,
  ...placement
}: PlacementProps & { colors: readonly string[] }): ReactElement {
  const pages = repeatPath(colors.length, (index) =>
    buildRoundedRect(getBookX(index) + 10, -(index + 1) * BOOK_HEIGHT + 3.5, 52, 8, 1.5),
  );

  return (
    <Placement {...placement}>
      {colors.map((color, index) => (
        <Rect
          key={index}
          x={getBookX(index)}
          y={-(index + 1) * BOOK_HEIGHT}
          width={64}
          height={BOOK_HEIGHT}
          rx={3}
          fill={color}
        />
      ))}
      <Path d={pages} fill={AMBER[50]} />
    </Placement>
  );
}
