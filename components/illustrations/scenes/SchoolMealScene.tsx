import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import {
  buildArch,
  buildEllipse,
  buildRoundedRect,
  repeatPath,
} from '@/components/illustrations/geometry';
import {
  AMBER,
  BLUE,
  EMERALD,
  ORANGE,
  SKIN,
  SLATE,
  WHITE,
} from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Person } from '@/components/illustrations/parts/Person';
import { Stroke } from '@/components/illustrations/parts/Stroke';
import { TiledRoof } from '@/components/illustrations/parts/TiledRoof';

const PUPILS = [
  { x: 198, variant: 'girl', rightArm: 'extended' },
  { x: 252, variant: 'boy', rightArm: 'holding', skinColor: SKIN[500] },
  { x: 308, variant: 'girl' },
] as const;
const BANANA_LEAVES = PUPILS.map(({ x }) => `M${x - 14} 153h35l3 14h-38a10 7 0 0 1 0-14z`).join('');
const RICE_SERVINGS = PUPILS.map(({ x }) => `M${x - 11} 162a11 11 0 0 1 22 0z`).join('');
const SAMBAR = PUPILS.map(({ x }) => buildEllipse(x, 153, 5.5, 2.6)).join('');
const COOKING_POT = buildEllipse(138, 143, 27, 22) + buildRoundedRect(114, 118, 48, 7, 3.5);
const WINDOW_BARS = 'M42 56v78M221 50v26m8 0V50M277 50v26m8 0V50';
const STEAM = repeatPath(
  3,
  (index) => `M${138 + index * 10} ${80 - (index % 2) * 6}q-5-6 0-12t0-12`,
);

export function SchoolMealScene(): ReactElement {
  return (
    <>
      <Backdrop color={ORANGE[200]} />
      <Path
        d={
          buildArch(22, 56, 40, 80) +
          buildRoundedRect(212, 50, 26, 26, 3) +
          buildRoundedRect(268, 50, 26, 26, 3)
        }
        fill={EMERALD[700]}
      />
      <Stroke d={WINDOW_BARS} color={ORANGE[200]} width={1.5} />
      <TiledRoof x={-30} y={36} width={420} height={36} />
      <Backdrop top={134} color={AMBER[400]} />
      <Person
        x={104}
        y={156}
        scale={1.22}
        variant="woman"
        isTurned
        leftArm="onHip"
        rightArm="extended"
        shirtColor={ORANGE[600]}
        garmentColor={EMERALD[700]}
      />
      {PUPILS.map((pupil) => (
        <Person
          key={pupil.x}
          {...pupil}
          y={148}
          scale={1.15}
          posture="seated"
          isTurned
          isMirrored
          garmentColor={BLUE[700]}
        />
      ))}
      <Path d={BANANA_LEAVES} fill={EMERALD[600]} />
      <Path d={`${RICE_SERVINGS}M118 119q20-20 40 0zM152 98a8 7 0 0 1 16 0z`} fill={WHITE} />
      <Path d={`${COOKING_POT}M137 89l15 8h18a10 9 0 0 1-20 2l-14-7z`} fill={SLATE[600]} />
      <Path d={SAMBAR} fill={ORANGE[600]} />
      <Stroke d={`${STEAM}M117 138q21 9 42 0`} color={WHITE} width={2.2} />
    </>
  );
}
