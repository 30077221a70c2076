import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useTheme } from '@/context/ThemeContext';

/** Most local reads finish sooner, and a spinner for them would only flicker. */
const SPINNER_DELAY_MS = 300;

export function LoadingIndicator(): ReactElement {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {isVisible && (
        <ActivityIndicator
          aria-label={COMMON_STRINGS.loading}
          size="large"
          color={colors.primary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xxl },
});
