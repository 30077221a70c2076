import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { buildStar } from '@/components/illustrations/geometry';

const FROND_COUNT = 22;

interface PalmyraProps {
  x: number;
  y: number;
  height: number;
  color: string;
}

/** A palmyra palm rooted at (`x`, `y`); `height` ends at the centre of its crown. */
export function Palmyra({ x, y, height, color }: PalmyraProps): ReactElement {
  const trunk = `M${x - 2.5} ${y}l1.2 ${-height}h2.6l1.2 ${height}z`;
  const crown = buildStar(x, y - height, height * 0.27, height * 0.16, FROND_COUNT);

  return <Path d={trunk + crown} fill={color} />;
}
