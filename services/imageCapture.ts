import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

interface PixelSize {
  width: number;
  height: number;
}

function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/**
 * Returns a PNG of `view` at exactly `width` × `height` pixels, and writes no file. `view` must be
 * laid out, opaque and not collapsable. Android resamples the view's own pixels, so the image is
 * sharpest when the view is at least `width / PixelRatio.get()` dp wide.
 */
export async function captureImage(
  view: View | RefObject<View | null>,
  { width, height }: PixelSize,
): Promise<Uint8Array> {
  // captureRef takes points on iOS and pixels elsewhere.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const base64 = await captureRef(view, {
    format: 'png',
    result: 'base64',
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
  });
  return decodeBase64(base64);
}
