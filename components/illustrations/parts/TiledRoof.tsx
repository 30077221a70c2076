import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { repeatPath } from '@/components/illustrations/geometry';
import { ORANGE } from '@/components/illustrations/palette';

const TILE_COLUMN_COUNT = 14;

interface TiledRoofProps {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A clay-tile hip roof; (`x`, `y`) is the left end of its eave. */
export function TiledRoof({ x, y, width, height }: TiledRoofProps): ReactElement {
  const inset = height * 0.75;
  const ridgeWidth = width - 2 * inset;
  const seams = repeatPath(TILE_COLUMN_COUNT - 1, (index) => {
    const fraction = (index + 1) / TILE_COLUMN_COUNT;
    return `M${x + inset + ridgeWidth * fraction} ${y - height}L${x + width * fraction} ${y}`;
  });

  return (
    <>
      <Path
        d={`M${x} ${y}l${inset} ${-height}h${ridgeWidth}l${inset} ${height}z`}
        fill={ORANGE[700]}
      />
      <Path d={seams} stroke={ORANGE[800]} strokeWidth={1.2} />
      <Rect x={x - 2} y={y - 1} width={width + 4} height={4} rx={2} fill={ORANGE[900]} />
    </>
  );
}
