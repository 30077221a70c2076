import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/layout';
import { HOME_STRINGS } from '@/constants/strings/home';
import { useAdBanner } from '@/hooks/useAdBanner';

export function AdBannerSlot(): ReactElement | null {
  const banner = useAdBanner();
  if (banner === 'none') return null;

  return (
    <Touchable
      role="link"
      aria-label={`${HOME_STRINGS.advertisement}: ${banner.altTextTa}`}
      onPress={() => Linking.openURL(banner.targetUrl).catch(console.error)}
      style={styles.slot}
    >
      <AppText variant="caption" color="textSecondary" align="center">
        {HOME_STRINGS.advertisement}
      </AppText>
      <Image source={{ uri: banner.imageUrl }} resizeMode="contain" style={styles.image} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { alignSelf: 'center', width: '100%', maxWidth: 320 },
  image: { width: '100%', aspectRatio: 320 / 50, borderRadius: SPACING.sm },
});
