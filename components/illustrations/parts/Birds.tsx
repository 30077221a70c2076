import type { ReactElement } from 'react';

import { Stroke } from '@/components/illustrations/parts/Stroke';

interface BirdsProps {
  x: number;
  y: number;
  color: string;
}

/** Two birds; (`x`, `y`) is the left wing tip of the lower one. */
export function Birds({ x, y, color }: BirdsProps): ReactElement {
  return <Stroke d={`M${x} ${y}q5-6 9 0q4-6 9 0m6-11q4-5 7 0q3-5 7 0`} color={color} width={1.6} />;
}
