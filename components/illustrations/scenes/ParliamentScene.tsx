import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { buildArch, repeatPath } from '@/components/illustrations/geometry';
import { AMBER, EMERALD, ORANGE } from '@/components/illustrations/palette';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Birds } from '@/components/illustrations/parts/Birds';
import { Cloud } from '@/components/illustrations/parts/Cloud';
import { Hills } from '@/components/illustrations/parts/Hills';
import { NationalFlag } from '@/components/illustrations/parts/NationalFlag';
import { Shrubs } from '@/components/illustrations/parts/Shrubs';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const COLUMN_COUNT = 19;

/** Builds one column of the round colonnade; columns narrow and converge towards both ends. */
function buildColumn(index: number): string {
  const angle = ((index + 1.5) / (COLUMN_COUNT + 2)) * Math.PI;
  const width = 1.5 + 4 * Math.sin(angle);
  return `M${180 - 110 * Math.cos(angle) - width / 2} ${105 - 8 * Math.sin(angle)}h${width}V140h${-width}z`;
}

const COLUMNS = repeatPath(COLUMN_COUNT, buildColumn);
const PLINTH_WINDOWS = repeatPath(11, (index) => buildArch(77 + index * 20, 141, 6, 10));

export function ParliamentScene(): ReactElement {
  return (
    <>
      <Backdrop color={ORANGE[100]} />
      <Circle cx={180} cy={116} r={94} fill={ORANGE[200]} />
      <Cloud x={34} y={66} />
      <Birds x={278} y={60} color={ORANGE[800]} />
      <Shrubs groundTop={156} />
      <NationalFlag x={180} y={37} scale={0.85} poleHeight={36} />
      <Path d="M148 90a32 27 0 0 1 64 0z" fill={ORANGE[700]} />
      <Path d="M72 102q108-22 216 0v40H72z" fill={ORANGE[900]} />
      <Path d={`${COLUMNS}M70 96q110-24 220 0v10q-110-16-220 0z`} fill={AMBER[50]} />
      <Stroke d="M67 105q113-20 226 0" color={ORANGE[400]} width={3.5} />
      <Path d="M66 137q114-8 228 0v20H66z" fill={ORANGE[700]} />
      <Path d={PLINTH_WINDOWS + buildArch(171, 137, 18, 20)} fill={ORANGE[900]} />
      <Backdrop top={156} color={EMERALD[400]} />
      <Hills top={186} amplitude={14} color={EMERALD[600]} />
      <Path d="M168 156h24l36 44h-96z" fill={AMBER[200]} />
    </>
  );
}
