import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/utils/useActionLock';

/**
 * Ignores touches just after mounting and after `layoutKey` changes, so that the second tap of a
 * double tap cannot press the control that the first tap revealed.
 */
export function DoubleTapGuard({
  layoutKey = '',
  children,
}: PropsWithChildren<{ layoutKey?: string }>): ReactElement {
  const [unlockedKey, setUnlockedKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setUnlockedKey(layoutKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [layoutKey]);

  // A collapsable view is flattened while unlocked, so each lock would reparent its native children.
  return (
    <View collapsable={false} style={[styles.fill, unlockedKey !== layoutKey && styles.locked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  locked: { pointerEvents: 'none' },
});
