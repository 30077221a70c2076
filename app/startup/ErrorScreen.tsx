import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconIllustration } from '@/components/IconIllustration';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ERROR_STRINGS } from '@/constants/strings/errors';
import { useTheme } from '@/context/ThemeContext';

interface ErrorScreenProps {
  errorCode: keyof typeof ERROR_STRINGS;
  isRetrying?: boolean;
  onRetry: () => void;
  onGoBack?: () => void;
}

export function ErrorScreen({
  errorCode,
  isRetrying,
  onRetry,
  onGoBack,
}: ErrorScreenProps): ReactElement {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScreenScrollView>
        <EmptyState
          illustration={<IconIllustration icon="alert-circle-outline" tone="error" />}
          {...ERROR_STRINGS[errorCode]}
          action={{
            icon: 'refresh',
            label: COMMON_STRINGS.retry,
            isBusy: isRetrying,
            onPress: onRetry,
          }}
        >
          {onGoBack && <Button variant="text" label={COMMON_STRINGS.back} onPress={onGoBack} />}
        </EmptyState>
      </ScreenScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
