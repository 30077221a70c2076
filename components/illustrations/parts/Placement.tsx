import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';

export interface PlacementProps {
  x: number;
  y: number;
  scale?: number;
  /** Clockwise, in degrees. */
  rotation?: number;
  isMirrored?: boolean;
}

/** Moves the origin of `children` to (`x`, `y`), then rotates, scales and mirrors them about it. */
export function Placement({
  x,
  y,
  scale = 1,
  rotation = 0,
  isMirrored = false,
  children,
}: PlacementProps & { children: ReactNode }): ReactElement {
  const scaleX = isMirrored ? -scale : scale;

  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scale})`}>
      {children}
    </G>
  );
}
