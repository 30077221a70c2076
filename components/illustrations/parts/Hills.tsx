import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { SCENE_HEIGHT } from '@/components/illustrations/geometry';

interface HillsProps {
  /** The y coordinate of the ridge at the left edge. */
  top: number;
  color: string;
  amplitude?: number;
}

export function Hills({ top, color, amplitude = 32 }: HillsProps): ReactElement {
  const rise = amplitude / 4;

  return (
    <Path
      d={`M0 ${top}q80 ${-amplitude} 170 ${-rise}t190 ${-rise}V${SCENE_HEIGHT}H0z`}
      fill={color}
    />
  );
}
