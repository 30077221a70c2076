import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { repeatPath } from '@/components/illustrations/geometry';
import { SLATE, WHITE } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PRINT_LINES = repeatPath(3, (index) => `M-10 ${-19 + index * 6}h20`);

/** A printed page, 32 by 42 units, with its origin at the centre of the bottom edge. */
export function PaperSheet({
  color = WHITE,
  ...placement
}: PlacementProps & { color?: string }): ReactElement {
  return (
    <Placement {...placement}>
      <Rect x={-16} y={-42} width={32} height={42} rx={2} fill={color} />
      <Stroke d={`M-10-34h8v8h-8zM3-33h7M3-27h7${PRINT_LINES}`} color={SLATE[400]} width={1.8} />
    </Placement>
  );
}
