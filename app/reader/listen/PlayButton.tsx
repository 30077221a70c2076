import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Listen } from '@/app/reader/listen/useListen';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADII } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { LISTEN_STRINGS } from '@/constants/strings/speech';
import { useTheme } from '@/context/ThemeContext';

interface PlayAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function getPlayAction({ status, play, pause }: Listen): PlayAction {
  switch (status) {
    case 'loading':
    case 'playing':
      return { icon: 'pause', label: LISTEN_STRINGS.pause, onPress: pause };
    case 'failed':
      return { icon: 'refresh', label: COMMON_STRINGS.retry, onPress: play };
    case 'finished':
      return { icon: 'refresh', label: LISTEN_STRINGS.replay, onPress: play };
    default:
      return { icon: 'play', label: LISTEN_STRINGS.play, onPress: play };
  }
}

export function PlayButton({ listen }: { listen: Listen }): ReactElement {
  const { colors } = useTheme();
  const { icon, label, onPress } = getPlayAction(listen);
  const isLoading = listen.status === 'loading';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon name={icon} size={30} color="onPrimary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
