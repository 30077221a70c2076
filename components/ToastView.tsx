import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { CONTENT_COLUMN, RADII, SHADOWS, SPACING } from '@/constants/layout';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { useToast, useVisibleToast } from '@/context/ToastContext';

/** Clears a screen's header, and its footer or tab bar. */
const BAR_CLEARANCE = 88;

/** Draws the current toast. An error is placed at the top, where no keyboard can cover it. */
export function ToastView(): ReactElement | null {
  const toast = useVisibleToast();
  const { dismissToast } = useToast();
  const { colors, outline } = useTheme();
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  const { message, isError, action } = toast;
  const position = isError
    ? { top: insets.top + BAR_CLEARANCE }
    : { bottom: insets.bottom + BAR_CLEARANCE };
  return (
    <View style={[styles.frame, position]}>
      <View style={[styles.toast, outline, { backgroundColor: colors.toast }]}>
        {isError && <Icon name="alert-circle" color="onToast" />}
        <AppText color="onToast" maxScale={MAX_BAR_TEXT_SCALE} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <AppText weight="bold" color="toastAction" align="right" maxScale={MAX_BAR_TEXT_SCALE}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
  toast: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { justifyContent: 'center', maxWidth: '42%' },
});
