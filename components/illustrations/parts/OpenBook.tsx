import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { repeatPath } from '@/components/illustrations/geometry';
import { AMBER, SLATE, WHITE } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PRINT_LINES = repeatPath(4, (index) => `M-37 ${-39 + index * 8}q16-4 30 2m14 0q14-6 30-2`);

/** An open book, 100 units wide, with its origin at the foot of the spine. */
export function OpenBook({
  color,
  ...placement
}: PlacementProps & { color: string }): ReactElement {
  return (
    <Placement {...placement}>
      <Rect x={-50} y={-46} width={100} height={47} rx={3} fill={color} />
      <Path d="M0-2q-20-9-45-3v-44q25-7 45 3z" fill={WHITE} />
      <Path d="M0-2q20-9 45-3v-44q-25-7-45 3z" fill={AMBER[50]} />
      <Stroke d={`${PRINT_LINES}M0-45v42`} color={SLATE[400]} width={1.5} />
    </Placement>
  );
}
