import { PixelRatio } from 'react-native';

import { CARD_SIZE } from '@/domain/quoteCardLayout';

/** The width and height of the exported PNG. */
export const CARD_IMAGE_SIZE_PX = 1080;

/**
 * Converts card units to dp, so that the card is laid out at CARD_IMAGE_SIZE_PX physical pixels.
 * Android captures a view at its own size and then resizes the bitmap, which blurs a smaller view.
 */
export function convertToDp(cardUnits: number): number {
  return (cardUnits * CARD_IMAGE_SIZE_PX) / CARD_SIZE / PixelRatio.get();
}
