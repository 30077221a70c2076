import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { AMBER, BLUE, EMERALD, ORANGE, SKIN, SLATE } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Birds } from '@/components/illustrations/parts/Birds';
import { Hills } from '@/components/illustrations/parts/Hills';
import { Person } from '@/components/illustrations/parts/Person';
import { Shrubs } from '@/components/illustrations/parts/Shrubs';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PUPILS = [
  { x: 117, variant: 'girl', leftArm: 'raised', skinColor: SKIN[500] },
  { x: 159, variant: 'boy' },
  { x: 201, variant: 'girl', leftArm: 'holding', rightArm: 'holding' },
  { x: 243, variant: 'boy', rightArm: 'raised', skinColor: SKIN[500] },
] as const;

export function SchoolUniformsScene(): ReactElement {
  return (
    <>
      <Backdrop color={AMBER[100]} />
      <Circle cx={180} cy={108} r={94} fill={AMBER[300]} />
      <Birds x={290} y={56} color={AMBER[700]} />
      <Shrubs groundTop={148} />
      <Backdrop top={148} color={EMERALD[400]} />
      <Hills top={186} amplitude={16} color={EMERALD[600]} />
      {PUPILS.map((pupil) => (
        <Person key={pupil.x} {...pupil} y={164} scale={1.45} garmentColor={BLUE[700]} />
      ))}
      <Stroke d="M168 90l-22 32" color={ORANGE[600]} width={2.6} />
      <Rect x={138} y={118} width={18} height={17} rx={3} fill={ORANGE[600]} />
      <Rect
        x={192}
        y={102}
        width={18}
        height={21}
        rx={2}
        fill={SLATE[800]}
        stroke={AMBER[500]}
        strokeWidth={2.5}
      />
    </>
  );
}
