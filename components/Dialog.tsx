import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { Overlay } from '@/components/Overlay';
import { RADII, SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';

interface DialogProps {
  title: string;
  message: string;
  illustration?: ReactElement;
  confirmButton?: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
}

/** A themed confirmation. It is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  illustration,
  confirmButton,
  cancelLabel = COMMON_STRINGS.cancel,
  onCancel,
  children,
}: PropsWithChildren<DialogProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const ConfirmContainer = confirmButton?.variant === 'danger' ? DoubleTapGuard : View;
  return (
    <Overlay label={title} onClose={onCancel}>
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Card style={styles.card}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {illustration && <View style={styles.illustration}>{illustration}</View>}
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
            {children}
            {confirmButton && (
              <ConfirmContainer style={styles.confirmButton}>
                <Button {...confirmButton} />
              </ConfirmContainer>
            )}
            <Button variant="text" label={cancelLabel} onPress={onCancel} />
          </ScrollView>
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '100%',
    padding: 0,
    borderRadius: RADII.feature,
  },
  content: {
    gap: SPACING.sm,
    padding: SPACING.screen,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  illustration: { alignItems: 'center', marginBottom: SPACING.xs },
  confirmButton: { marginTop: SPACING.md },
});
