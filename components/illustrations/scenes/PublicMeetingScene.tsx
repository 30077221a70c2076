import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { buildEllipse } from '@/components/illustrations/geometry';
import { AMBER, CYAN, EMERALD, ORANGE, SKIN, SKY, SLATE } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Bunting } from '@/components/illustrations/parts/Bunting';
import { Crowd } from '@/components/illustrations/parts/Crowd';
import { Person } from '@/components/illustrations/parts/Person';
import { Shrubs } from '@/components/illustrations/parts/Shrubs';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const HORNS = 'M114 76l-22-11v28l22-11zM246 76l22-11v28l-22-11z';
const HORN_MOUTHS = buildEllipse(92, 79, 4.5, 14) + buildEllipse(268, 79, 4.5, 14);
const SOUND_WAVES = 'M80 70q-5 9 0 18M72 65q-8 14 0 28M280 70q5 9 0 18M288 65q8 14 0 28';

export function PublicMeetingScene(): ReactElement {
  return (
    <>
      <Backdrop color={AMBER[200]} />
      <Circle cx={180} cy={104} r={92} fill={AMBER[400]} />
      <Shrubs groundTop={148} />
      <Backdrop top={148} color={EMERALD[400]} />
      <Bunting top={8} />
      <Stroke d="M116 68v80M244 68v80" color={ORANGE[900]} width={3.5} />
      <Path d={HORNS} fill={CYAN[700]} />
      <Path d={HORN_MOUTHS} fill={SKY[950]} />
      <Stroke d={SOUND_WAVES} color={AMBER[700]} width={2} />
      <Person
        x={176}
        y={138}
        variant="man"
        isTurned
        leftArm="raised"
        trimColor={EMERALD[600]}
        skinColor={SKIN[500]}
      />
      <Stroke d="M200 137V80l-7-8M194 137h12" color={SLATE[700]} width={2} />
      <Stroke d="M193 72l-3-3" color={SLATE[800]} width={6} />
      <Rect x={108} y={140} width={144} height={24} fill={ORANGE[700]} />
      <Rect x={102} y={137} width={156} height={6} rx={3} fill={ORANGE[900]} />
      <Crowd x={10} y={156} shirtColor={EMERALD[600]} accentColor={AMBER[200]} />
      <Crowd x={-30} y={174} scale={1.25} headColor={EMERALD[950]} shirtColor={EMERALD[800]} />
    </>
  );
}
