import { fireEvent } from '@testing-library/react-native';

export const VIEWPORT_WIDTH = 390;
export const VIEWPORT_HEIGHT = 700;

/** Reports a full-width frame of `height` to `element`, because Jest has no layout engine. */
export function fireLayout(element, height: number) {
  const layout = { x: 0, y: 0, width: VIEWPORT_WIDTH, height };
  fireEvent(element, 'layout', { nativeEvent: { layout } });
}
