import type { ReactElement } from 'react';

import { repeatPath } from '@/components/illustrations/geometry';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const WAVE_COUNT = 11;
const WAVE_ROW_COUNT = 3;

interface SeaProps {
  top: number;
  rowSpacing: number;
  color: string;
  waveColor: string;
}

/** Water from `top` to the bottom edge, with three rows of waves `rowSpacing` apart. */
export function Sea({ top, rowSpacing, color, waveColor }: SeaProps): ReactElement {
  const waves = repeatPath(
    WAVE_COUNT,
    (index) =>
      `M${index * 34 + 2} ${top + ((index % WAVE_ROW_COUNT) + 1) * rowSpacing}q4 3 8 0q4 3 8 0`,
  );

  return (
    <>
      <Backdrop top={top} color={color} />
      <Stroke d={waves} color={waveColor} width={1.5} />
    </>
  );
}
