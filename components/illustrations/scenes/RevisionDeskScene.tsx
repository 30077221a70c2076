import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { buildCircle, buildRoundedRect, type Point } from '@/components/illustrations/geometry';
import { AMBER, EMERALD, ORANGE, SKY, SLATE } from '@/components/illustrations/palette';
import { ArchedWindow } from '@/components/illustrations/parts/ArchedWindow';
import { BookStack } from '@/components/illustrations/parts/BookStack';
import { OpenBook } from '@/components/illustrations/parts/OpenBook';
import { Room } from '@/components/illustrations/parts/Room';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const NOTE_POSITIONS: readonly Point[] = [
  [196, 46],
  [228, 52],
];
const NOTES = NOTE_POSITIONS.map(([x, y]) => buildRoundedRect(x, y, 25, 25, 3)).join('');
const CHECK_MARKS = NOTE_POSITIONS.map(([x, y]) => `M${x + 7} ${y + 13}l4 5 8-10`).join('');
const BOOK_COLORS = [EMERALD[600], SKY[500], ORANGE[600], AMBER[400]];

export function RevisionDeskScene(): ReactElement {
  return (
    <>
      <Room tone="night" />
      <ArchedWindow
        x={42}
        y={114}
        skyColor={SKY[800]}
        frameColor={SLATE[400]}
        foliageColor={EMERALD[800]}
      />
      <Circle cx={52} cy={67} r={5} fill={AMBER[100]} />
      <Path d="M132 78l30-20 96 104H130z" fill={AMBER[200]} fillOpacity={0.28} />
      <Path d={NOTES} fill={AMBER[200]} />
      <Stroke d={CHECK_MARKS} color={EMERALD[700]} width={3} />
      <Stroke d="M104 156L90 100l40-48" color={SLATE[300]} width={4} />
      <Circle cx={147} cy={69} r={8} fill={AMBER[100]} />
      <Path
        d={`M127 82q-10-24 4-33t35 7zM86 162a18 10 0 0 1 36 0z${buildCircle(90, 100, 5)}`}
        fill={AMBER[400]}
      />
      <OpenBook x={188} y={161} scale={1.1} color={EMERALD[500]} />
      <Stroke d="M258 138l-4-22M268 138l5-19" color={AMBER[400]} width={4} />
      <Stroke d="M263 138v-27" color={SKY[300]} width={4} />
      <Rect x={252} y={134} width={22} height={28} rx={4} fill={ORANGE[400]} />
      <BookStack x={318} y={162} scale={0.85} colors={BOOK_COLORS} />
    </>
  );
}
