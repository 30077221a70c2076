import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/utils/useActionLock';

/**
 * Keeps touches from `children` just after mounting, so that the second tap of a double tap cannot
 * press a control that the first tap revealed. An enclosing scroll view still receives them.
 */
export function DoubleTapGuard({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const [isLocked, setIsLocked] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  // Unlocking would flatten a collapsable view and reparent its native children.
  return (
    <View collapsable={false} style={[style, isLocked && styles.locked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
});
