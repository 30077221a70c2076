import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import {
  buildCircle,
  buildDotRing,
  buildEllipse,
  buildSpokes,
  buildStar,
  repeatPath,
} from '@/components/illustrations/geometry';
import { AMBER, WHITE } from '@/components/illustrations/palette';
import { Placement, type PlacementProps } from '@/components/illustrations/parts/Placement';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const MADDER = '#8f2d14';
const INDIGO = '#27406b';
const WOOD = '#6b3a17';
const YARN = '#a97c3c';

// Hand-spun yarn is uneven: each thread is slightly displaced, and some have thicker stretches.
const WEAVE = repeatPath(120, (index) => {
  const offset = index * 3 + ((index * index) % 5) / 4;
  return `M0 ${offset}h360M${offset} 0v360`;
});
const SLUBS = repeatPath(70, (index) => {
  const direction = index % 2 === 0 ? 'h' : 'v';
  return `M${(index * 137) % 353} ${(index * index * 31) % 349}${direction}${8 + (index % 5) * 5}`;
});
const BORDER_DIAMONDS = repeatPath(31, (index) => `M${index * 12} 8l4 4-4 4-4-4z`);
const BORDER_STITCHES = repeatPath(45, (index) => `M${2 + index * 8} 29h4`);
const THREAD = 'M196 321c-22-16-40-24-52-14s4 22 11 10-12-24-34-10-36 16-52 1';

function CottonBoll(placement: PlacementProps): ReactElement {
  const lobes = buildDotRing(0, 0, 5.5, 5, 5);
  return (
    <Placement {...placement}>
      <Path d={buildStar(0, 0, 13, 6, 5)} fill={WOOD} transform="rotate(36)" />
      <Stroke d={lobes} color={YARN} width={1} />
      <Path d={lobes} fill={WHITE} />
      <Path d={buildStar(0, 0, 4, 0.9, 5)} fill={YARN} transform="rotate(36)" />
    </Placement>
  );
}

/** Hand-woven cloth with a dyed border, and a thread that runs from cotton to a spinning wheel. */
export function KhadiMotif(): ReactElement {
  return (
    <>
      <Path d={WEAVE} stroke={YARN} strokeWidth={0.7} strokeOpacity={0.09} />
      <Path d={SLUBS} stroke={YARN} strokeWidth={1} strokeOpacity={0.13} strokeLinecap="round" />
      <Rect width={360} height={20} fill={MADDER} />
      <Path d={BORDER_DIAMONDS} fill={AMBER[100]} />
      <Stroke d="M0 23.5h360M0 337h360" color={INDIGO} width={2.5} />
      <Stroke d={BORDER_STITCHES} color={MADDER} width={1} />
      <Rect y={340} width={360} height={20} fill={MADDER} />

      <Stroke d="M44 335q2-24-6-46M44 328q6-12 18-18M43 324q-10-2-20-10" color={WOOD} width={1.8} />
      <Stroke d={THREAD} color={INDIGO} width={0.9} />
      <CottonBoll x={38} y={286} rotation={-90} scale={1.15} />
      <CottonBoll x={63} y={307} rotation={-50} scale={0.95} />
      <CottonBoll x={21} y={312} scale={0.75} />

      <Stroke d="M216 319l74-48M216 323l83 6" color={INDIGO} width={0.7} />
      <Stroke d={buildStar(302, 299, 30, 23, 12)} color={YARN} width={0.9} />
      <Stroke
        d={buildSpokes(302, 299, 4, 30, 12) + buildCircle(302, 299, 30)}
        color={WOOD}
        width={1.8}
      />
      <Stroke d="M206 334h128M290 334l12-35 12 35M216 334v-17" color={WOOD} width={3.5} />
      <Stroke d="M192 321h30" color={WOOD} width={1.2} />
      <Path d={buildCircle(302, 299, 5) + buildEllipse(204, 321, 8, 3.5)} fill={MADDER} />
    </>
  );
}
