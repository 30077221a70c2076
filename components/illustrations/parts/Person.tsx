import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { AMBER, RED, SKIN, SLATE, WHITE } from '@/components/illustrations/palette';
import {
  buildArm,
  buildFace,
  buildSleeve,
  CROSSED_SHINS,
  getLowerBody,
  HEAD_SHAPE,
  SHIRT_SHAPE,
  UPPER_BODIES,
  type ArmPose,
  type PersonVariant,
  type Posture,
} from '@/components/illustrations/parts/personShapes';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const TURNED_FACE_OFFSET = 1.8;

interface PersonProps extends Omit<PlacementProps, 'rotation'> {
  variant: PersonVariant;
  posture?: Posture;
  /** Left and right are the viewer's, before mirroring. */
  leftArm?: ArmPose;
  rightArm?: ArmPose;
  /** Turns the face to the right, before mirroring. */
  isTurned?: boolean;
  shirtColor?: string;
  /** The colour of the dhoti, sari, shorts or pinafore. */
  garmentColor?: string;
  /** The colour of the shoulder towel, garment border or hair ribbons. */
  trimColor?: string;
  skinColor?: string;
}

/** A figure with (`x`, `y`) on the ground below it. An adult stands 88 units tall and a child 75. */
export function Person({
  variant,
  posture = 'standing',
  leftArm = 'lowered',
  rightArm = 'lowered',
  isTurned = false,
  shirtColor = WHITE,
  garmentColor = WHITE,
  trimColor = variant === 'girl' ? RED[600] : AMBER[400],
  skinColor = SKIN[400],
  x,
  y,
  scale = 1,
  isMirrored,
}: PersonProps): ReactElement {
  const upperBody = UPPER_BODIES[variant];
  const lowerBody = getLowerBody(variant, posture);
  const arms = buildArm(leftArm, -1) + buildArm(rightArm, 1);
  const sleeves = buildSleeve(leftArm, -1) + buildSleeve(rightArm, 1);
  const face = buildFace(variant, isTurned ? TURNED_FACE_OFFSET : 0);
  const trim = upperBody.trim + lowerBody.trim;

  return (
    <Placement x={x} y={y - lowerBody.height * scale} scale={scale} isMirrored={isMirrored}>
      <Path d={HEAD_SHAPE + lowerBody.legs} fill={skinColor} />
      <Path d={SHIRT_SHAPE} fill={shirtColor} />
      <Path d={upperBody.garment + lowerBody.garment} fill={garmentColor} />
      <Stroke
        d={posture === 'seated' ? arms + CROSSED_SHINS : arms}
        color={skinColor}
        width={4.2}
      />
      <Path d={sleeves} fill="none" stroke={shirtColor} strokeWidth={6.6} strokeLinejoin="round" />
      <Path d={upperBody.hair + face} fill={SLATE[900]} />
      {trim !== '' && <Path d={trim} fill={trimColor} />}
    </Placement>
  );
}
