import BottomSheet from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from '@/components/Overlay';
import { CONTENT_COLUMN, RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

const VERTICAL_DRAG_THRESHOLDS: [number, number] = [-12, 12];

export interface SheetProps {
  title: string;
  onClose: () => void;
}

/** The modal surface of `Sheet` and `ListSheet`, sized to the scroll view in `children`. */
export function SheetFrame({
  title,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <BottomSheet
        enablePanDownToClose
        // Leaves horizontal drags to a slider in the content.
        activeOffsetY={VERTICAL_DRAG_THRESHOLDS}
        topInset={insets.top + SPACING.xxl}
        overrideReduceMotion={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never}
        onClose={onClose}
        // The library's defaults merge the content into one element and label it in English.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        {children}
      </BottomSheet>
    </Overlay>
  );
}

export function useSheetContentStyle(): StyleProp<ViewStyle> {
  const insets = useSafeAreaInsets();
  return [styles.content, { paddingBottom: insets.bottom + SPACING.screen }];
}

function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const { colors, outline } = useTheme();
  return <View style={[style, outline, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADII.feature,
    borderTopRightRadius: RADII.feature,
    borderBottomWidth: 0,
  },
  handle: { alignItems: 'center', paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  handleBar: { width: 40, height: 4, borderRadius: RADII.pill },
  content: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
