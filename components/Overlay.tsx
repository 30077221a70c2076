import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastView } from '@/components/ToastView';
import { useIsFirstOverlay } from '@/context/OverlayContext';
import { useTheme } from '@/context/ThemeContext';
import { useVisibleToast } from '@/context/ToastContext';

interface OverlayProps {
  /** The accessibility label. */
  label: string;
  onClose: () => void;
}

/**
 * The native modal window behind `Sheet` and `Dialog`: it confines screen-reader focus and receives
 * Android Back. It covers the app's toast, so it repeats an error toast above its content.
 */
export function Overlay({
  label,
  onClose,
  children,
}: PropsWithChildren<OverlayProps>): ReactElement | null {
  const { colors } = useTheme();
  const toast = useVisibleToast();
  const isFirstOverlay = useIsFirstOverlay();
  if (!isFirstOverlay) return null;

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        // View flattening would remove the view that receives VoiceOver's escape gesture.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.root}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
        {toast?.isError && <ToastView />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
