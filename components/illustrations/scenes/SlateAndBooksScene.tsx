import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { AMBER, BLUE, EMERALD, ORANGE, SLATE, WHITE } from '@/components/illustrations/palette';
import { ArchedWindow } from '@/components/illustrations/parts/ArchedWindow';
import { BookStack } from '@/components/illustrations/parts/BookStack';
import { Chalkboard } from '@/components/illustrations/parts/Chalkboard';
import { PottedPlant } from '@/components/illustrations/parts/PottedPlant';
import { Room } from '@/components/illustrations/parts/Room';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const BOOK_COLORS = [EMERALD[700], ORANGE[700], BLUE[700]];
const INKPOT = 'M232 116v-10q0-4 6-5v-4h10v4q6 1 6 5v10z';

export function SlateAndBooksScene(): ReactElement {
  return (
    <>
      <Room tone="sky" />
      <ArchedWindow x={44} y={116} skyColor={AMBER[200]} />
      <PottedPlant x={320} y={160} />
      <Chalkboard x={153} y={157} scale={1.14} rotation={-4} />
      <Stroke d="M243 100l11-28" color={ORANGE[600]} width={3.5} />
      <Path d={INKPOT} fill={SLATE[700]} />
      <BookStack x={242} y={161} colors={BOOK_COLORS} />
      <Stroke d="M150 169l18-2M178 168l9 2" color={WHITE} width={4} />
    </>
  );
}
