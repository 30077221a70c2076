// Path data of a front-facing figure whose origin is the centre of the waist.

import {
  buildCircle,
  buildEllipse,
  buildPolyline,
  type Point,
} from '@/components/illustrations/geometry';

export type PersonVariant = 'man' | 'woman' | 'boy' | 'girl';
export type Posture = 'standing' | 'walking' | 'seated';
export type ArmPose = 'lowered' | 'raised' | 'extended' | 'holding' | 'onHip' | 'overhead';

interface LowerBody {
  /** The distance from the waist to the ground. */
  height: number;
  legs: string;
  garment: string;
  trim: string;
}

interface UpperBody {
  hair: string;
  /** The part of the lower garment that covers the shirt: a sari's drape or a pinafore's straps. */
  garment: string;
  trim: string;
}

const NECK = 'M-2.8-28h5.6l.6 9h-6.8z';
const EARS = buildCircle(-9, -33.5, 1.9) + buildCircle(9, -33.5, 1.9);
export const HEAD_SHAPE = buildCircle(0, -35, 9) + EARS + NECK;
export const SHIRT_SHAPE = 'M-3-24.5l3 4 3-4 5 1q2.5 1 2 5L8.5 1h-17L-10-18.5q-.5-4 2-5z';
export const CROSSED_SHINS = 'M-15 8L6 11.5M15 8L-6 11.5';

const HAIR_CROWN = 'M-9.4-34a9.8 9.8 0 1 1 18.8 0';
const SHORT_HAIR = `${HAIR_CROWN}Q7.5-37 5.5-40.5Q0-37.5-6.5-39Q-8-37-9.4-34z`;
const PARTED_HAIR = `${HAIR_CROWN}Q3-37 0-41.5Q-3-37-9.4-34z`;

export const UPPER_BODIES: Record<PersonVariant, UpperBody> = {
  man: { hair: SHORT_HAIR, garment: '', trim: 'M-8-24.2l4.4-.8v19H-8z' },
  woman: {
    hair: PARTED_HAIR + buildCircle(-8, -43.5, 4.4),
    garment: 'M-8.8-5L3-24.8l6.5 1.3L8.7 0H-8.7z',
    trim: 'M-8.8-5L3-24.8l2 .4L-8.7-1.5z',
  },
  boy: { hair: SHORT_HAIR, garment: '', trim: '' },
  girl: {
    hair: PARTED_HAIR + buildEllipse(-9.6, -28, 2.2, 7) + buildEllipse(9.6, -28, 2.2, 7),
    garment: 'M-6.5-24h2.7v10h7.6v-10h2.7V0h-13z',
    trim: 'M-13.2-24l7.2 5v-5l-7.2 5zM6-24l7.2 5v-5L6-19z',
  },
};

function buildStandingLegs(height: number): string {
  return `M-6.6 0h4.8V${height}h-7.7q0-2.6 3.2-3.4zM1.8 0h4.8l-.3 ${height - 3.4}q3.2.8 3.2 3.4H1.8z`;
}

const STANDING_BODIES: Record<PersonVariant, LowerBody> = {
  man: {
    height: 42,
    legs: buildStandingLegs(42),
    garment: 'M-8.7-1H8.7L10 35h-20z',
    trim: 'M3 1h1.5l.8 34H3.8z',
  },
  woman: {
    height: 40,
    legs: buildStandingLegs(40),
    garment: 'M-8.7-1H8.7L12 37h-24z',
    trim: 'M-11.6 32h23.2l.3 3h-23.8z',
  },
  boy: {
    height: 28,
    legs: buildStandingLegs(28),
    garment: 'M-8.6-1H8.6l1 15H1L0 8l-1 6h-8.6z',
    trim: '',
  },
  girl: {
    height: 28,
    legs: buildStandingLegs(28),
    garment: 'M-8.6-3H8.6L14 17q-14 3-28 0z',
    trim: '',
  },
};

const WALKING_BODY: LowerBody = {
  height: 41,
  legs: 'M7.5 29l5-1.5 2.5 10q4.5.5 4.5 3.5H11zM-12 27.5l5 2-4 7.5q3.5 2 2.5 4l-8-3z',
  garment: 'M-8.7-1H8.7L15.5 31l-10 2.5L0 22l-5 11.5L-15 30z',
  trim: 'M4.7 31.8l10.4-2.6.4 1.8-10 2.5zM-14.6 28.2l10.3 3.6-.7 1.7L-15 30z',
};

const SEATED_BODY: LowerBody = {
  height: 13,
  legs: '',
  garment: 'M-8.7-1H8.7q13 2 12 7-1 4-8 4h-25.4q-7 0-8-4-1-5 12-7z',
  trim: '',
};

export function getLowerBody(variant: PersonVariant, posture: Posture): LowerBody {
  return { standing: STANDING_BODIES[variant], walking: WALKING_BODY, seated: SEATED_BODY }[
    posture
  ];
}

/** Builds the eyes and the mouth, shifted by `offsetX` to turn the head. */
export function buildFace(variant: PersonVariant, offsetX: number): string {
  const eyes =
    buildEllipse(offsetX - 3.3, -34.6, 1, 1.25) + buildEllipse(offsetX + 3.3, -34.6, 1, 1.25);
  const smile = `M${offsetX - 2.7}-31q2.7 1.6 5.4 0q-2.7 3.8-5.4 0z`;
  const moustache = `M${offsetX}-31.8q1.8-.9 3 .3q1 .7 2 .2q-1.6 2.6-5 .9q-3.4 1.7-5-.9q1 .5 2-.2q1.2-1.2 3-.3z`;
  const lowerLip = `M${offsetX - 1.7}-29q1.7.6 3.4 0q-1.7 2-3.4 0z`;
  return eyes + (variant === 'man' ? moustache + lowerLip : smile);
}

/** The sign of x on the side that an arm is drawn. */
type Side = -1 | 1;

const COLLAR: Point = [6, -21];
const SHOULDER: Point = [8.5, -20.3];
const SLEEVE_FRACTION = 0.6;

const ARM_JOINTS: Record<ArmPose, { elbow: Point; hand: Point }> = {
  lowered: { elbow: [12.5, -8], hand: [13.5, 3] },
  raised: { elbow: [18, -27], hand: [21, -39] },
  extended: { elbow: [15, -10], hand: [26, -14] },
  holding: { elbow: [13.5, -9], hand: [6, -5] },
  onHip: { elbow: [16.5, -10], hand: [9.5, -2] },
  overhead: { elbow: [16.5, -33], hand: [13, -48] },
};

function buildLimb(joints: readonly Point[], side: Side): string {
  return buildPolyline(joints.map(([x, y]) => [x * side, y]));
}

export function buildArm(pose: ArmPose, side: Side): string {
  const { elbow, hand } = ARM_JOINTS[pose];
  return buildLimb([SHOULDER, elbow, hand], side);
}

export function buildSleeve(pose: ArmPose, side: Side): string {
  const [shoulderX, shoulderY] = SHOULDER;
  const [elbowX, elbowY] = ARM_JOINTS[pose].elbow;
  const cuff: Point = [
    shoulderX + (elbowX - shoulderX) * SLEEVE_FRACTION,
    shoulderY + (elbowY - shoulderY) * SLEEVE_FRACTION,
  ];
  return buildLimb([COLLAR, SHOULDER, cuff], side);
}
