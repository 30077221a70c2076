import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { WHITE } from '@/components/illustrations/palette';

interface CloudProps {
  x: number;
  y: number;
  scale?: number;
  color?: string;
}

/** A cloud 52 units wide; (`x`, `y`) is the left end of its flat base. */
export function Cloud({ x, y, scale = 1, color = WHITE }: CloudProps): ReactElement {
  return (
    <Path
      d="M0 0a7 7 0 0 1 2-14a13 13 0 0 1 24-3a9 9 0 0 1 13 5a6 6 0 0 1 0 12z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={color}
    />
  );
}
