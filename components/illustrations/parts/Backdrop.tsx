import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { SCENE_HEIGHT, SCENE_WIDTH } from '@/components/illustrations/geometry';

interface BackdropProps {
  color: string;
  top?: number;
}

/** Fills the scene from `top` to the bottom edge: a sky, a wall, a floor or a sea. */
export function Backdrop({ color, top = 0 }: BackdropProps): ReactElement {
  return <Rect y={top} width={SCENE_WIDTH} height={SCENE_HEIGHT - top} fill={color} />;
}
