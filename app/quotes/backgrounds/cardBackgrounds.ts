import type { CARD_STUDIO_STRINGS } from '@/constants/strings/quotes';

export type BackgroundName = keyof typeof CARD_STUDIO_STRINGS.backgroundNames;

/** Positions are in card units. */
export interface CardBackground {
  name: BackgroundName;
  /** The colours at the top and the bottom edge of the text area. */
  gradient: readonly [top: string, bottom: string];
  textTop: number;
  textColor: string;
  creditColor: string;
  appName: { top: number; color: string };
}

/** A share card stores an index into this list, so its order must not change. */
export const CARD_BACKGROUNDS: readonly CardBackground[] = [
  {
    name: 'kolam',
    gradient: ['#033f30', '#056a4e'],
    textTop: 78,
    textColor: '#ffffff',
    creditColor: '#fde68a',
    appName: { top: 330, color: '#d1fae5' },
  },
  {
    name: 'khadi',
    gradient: ['#fdf7e7', '#f6e9cb'],
    textTop: 42,
    textColor: '#3b1d0c',
    creditColor: '#8f2d14',
    appName: { top: 342, color: '#fdf7e7' },
  },
  {
    name: 'palmyra',
    gradient: ['#4a1420', '#a5370d'],
    textTop: 24,
    textColor: '#ffffff',
    creditColor: '#fef3c7',
    appName: { top: 340, color: '#fed7aa' },
  },
  {
    name: 'lamps',
    gradient: ['#0b1236', '#222f7d'],
    textTop: 46,
    textColor: '#ffffff',
    creditColor: '#fcd34d',
    appName: { top: 338, color: '#fde68a' },
  },
  {
    name: 'slate',
    gradient: ['#2f3a40', '#1c2429'],
    textTop: 54,
    textColor: '#f8fafc',
    creditColor: '#fde68a',
    appName: { top: 286, color: '#cbd5e1' },
  },
  {
    name: 'silk',
    gradient: ['#5c0a24', '#8f1239'],
    textTop: 62,
    textColor: '#fffbeb',
    creditColor: '#fcd34d',
    appName: { top: 288, color: '#fecdd3' },
  },
];

export function getCardBackground(index: number): CardBackground {
  const background = CARD_BACKGROUNDS[index];
  if (!background) throw new RangeError(`No card background has the index ${index}`);
  return background;
}
