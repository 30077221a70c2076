import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

const HALO_RATIO = 1.72;

interface SunProps {
  x: number;
  y: number;
  radius: number;
  color: string;
  haloColor: string;
}

export function Sun({ x, y, radius, color, haloColor }: SunProps): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={radius * HALO_RATIO} fill={haloColor} />
      <Circle cx={x} cy={y} r={radius} fill={color} />
    </>
  );
}
