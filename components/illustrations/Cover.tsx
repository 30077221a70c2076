import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { SCENE_HEIGHT, SCENE_WIDTH } from '@/components/illustrations/geometry';
import { SCENE_COMPONENTS } from '@/components/illustrations/scenes';
import type { CoverScene } from '@/types/cover';

interface CoverProps {
  scene: CoverScene;
  style?: StyleProp<ViewStyle>;
}

/**
 * A decorative picture, cropped around its centre to the size and corners that `style` sets.
 * A square shows x 80 to 280 and a tablet banner y 35 to 165, so scenes keep their subject there.
 */
export const Cover = memo(function Cover({ scene, style }: CoverProps): ReactElement {
  const Scene = SCENE_COMPONENTS[scene];

  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Scene />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
