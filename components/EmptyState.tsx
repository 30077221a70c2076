import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

interface EmptyStateProps {
  /** An `IconIllustration` or a `CoverStack`. */
  illustration: ReactElement;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty, no-results or error state. Place it in a scroll view, so that large text fits. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.container}>
      {/* Large text needs the space to keep the action on screen. */}
      {!isLargeText && illustration}
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 440,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl * 2,
  },
  title: { marginTop: SPACING.lg },
  action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xl },
});
