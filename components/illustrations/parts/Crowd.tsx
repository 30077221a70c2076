import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { buildCircle, buildRoundedRect, repeatPath } from '@/components/illustrations/geometry';
import { EMERALD } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';

const PERSON_COUNT = 19;
const SPACING = 20;

function getHeadY(index: number): number {
  return (index % 3) * 3;
}

function buildTorso(index: number): string {
  return buildRoundedRect(index * SPACING - 10, getHeadY(index) + 6, 20, 48, 8);
}

const HEADS = repeatPath(PERSON_COUNT, (index) => buildCircle(index * SPACING, getHeadY(index), 6));
const TORSOS = repeatPath(PERSON_COUNT, (index) => (index % 3 === 1 ? '' : buildTorso(index)));
const ACCENT_TORSOS = repeatPath(PERSON_COUNT, (index) =>
  index % 3 === 1 ? buildTorso(index) : '',
);

interface CrowdProps extends PlacementProps {
  headColor?: string;
  shirtColor?: string;
  accentColor?: string;
}

/** A scene-wide row of people seen from behind, with its origin at the first head. */
export function Crowd({
  headColor = EMERALD[900],
  shirtColor = EMERALD[700],
  accentColor = EMERALD[50],
  ...placement
}: CrowdProps): ReactElement {
  return (
    <Placement {...placement}>
      <Path d={HEADS} fill={headColor} />
      <Path d={TORSOS} fill={shirtColor} />
      <Path d={ACCENT_TORSOS} fill={accentColor} />
    </Placement>
  );
}
