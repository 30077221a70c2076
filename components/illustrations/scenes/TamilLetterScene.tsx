import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { buildDotRing, buildRoundedRect, repeatPath } from '@/components/illustrations/geometry';
import { AMBER, EMERALD, ORANGE } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Placement } from '@/components/illustrations/parts/Placement';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** The outline of அ from Mukta Malar Bold (SIL Open Font License), centred, in font units. */
const LETTER =
  'M166-1Q169-17 169-42Q169-111 137-158.5T50-220Q72-195 72-158Q72-102 33-70.5T-65-39' +
  'Q-95-39-121.5-48T-168-73.5T-200-114T-212-168Q-212-198-199-224T-161.5-269.5T-101.5-300.5' +
  'T-21-312Q49-312 105.5-291.5T202-234.5T264-147T286-35Q286-24 285.5-16T284-1L392-1L392-303' +
  'L511-303L511 312L392 312L392 94L272 94Q254 145 215.5 184.5T123 250.5T2 291T-141 305' +
  'Q-226 305-294.5 291.5T-411 253T-485 192T-511 111Q-511 58-473.5 28.5T-370-1L166-1zM-137 204' +
  'Q-31 204 40.5 175T142 94L-352 94Q-387 94-387 122Q-387 140-369 155T-318.5 181T-240 198' +
  'T-137 204zM-16-173Q-16-191-25-204.5T-49-226Q-74-225-90.5-211T-107-172Q-107-151-94-138' +
  'T-61-125Q-40-125-28-138.5T-16-173z';
const DOT_RING = buildDotRing(180, 100, 76, 2, 36);
const LEAF_COUNT = 4;
const LEAF_SPACING = 24;
const PALM_LEAVES = repeatPath(LEAF_COUNT, (index) =>
  buildRoundedRect(14, 54 + index * LEAF_SPACING, 332, 20, 7),
);
const ETCHING = repeatPath(
  LEAF_COUNT,
  (index) =>
    `M46 ${61 + index * LEAF_SPACING}h${14 + (index % 2) * 12}m5 0H290m5 0h19m0 6h-30m-5 0H46`,
);
const CORDS = 'M32 48v108M328 48v108';
const TASSELS = 'M32 152l5 13H27zM328 152l5 13h-10z';

export function TamilLetterScene(): ReactElement {
  return (
    <>
      <Backdrop color={ORANGE[900]} />
      <Circle cx={180} cy={100} r={134} fill={ORANGE[800]} />
      <Path d={PALM_LEAVES} fill={AMBER[300]} />
      <Stroke d={ETCHING} color={AMBER[600]} width={1.4} />
      <Stroke d={CORDS} color={EMERALD[600]} width={2.5} />
      <Path d={TASSELS} fill={EMERALD[500]} />
      <Circle cx={180} cy={100} r={87} fill={ORANGE[700]} />
      <Path d={DOT_RING} fill={AMBER[200]} />
      <Circle cx={180} cy={100} r={64} fill={AMBER[50]} />
      <Placement x={177} y={99} scale={0.088}>
        <Path d={LETTER} fill={EMERALD[800]} />
      </Placement>
    </>
  );
}
