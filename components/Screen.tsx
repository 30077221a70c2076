import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from '@/components/ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ScreenHeader';
import { useTheme } from '@/context/ThemeContext';

export interface ScreenProps extends ScreenHeaderProps {
  headerActions?: ReactNode;
  /** Buttons that stay below the content and above the keyboard. */
  footer?: ReactNode;
}

/** The frame of a pushed screen. It keeps `children` clear of the system bars and the keyboard. */
export function Screen({
  title,
  isModal,
  headerActions,
  footer,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window is not resized by the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already leaves empty.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <ScreenHeader title={title} isModal={isModal}>
        {headerActions}
      </ScreenHeader>
      <View style={[styles.fill, !footer && { paddingBottom: insets.bottom }]}>{children}</View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
