import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListenNotice } from '@/app/reader/listen/ListenNotice';
import { PlayButton } from '@/app/reader/listen/PlayButton';
import { SPEED_BUTTON_WIDTH, SpeedButton } from '@/app/reader/listen/SpeedButton';
import type { Listen } from '@/app/reader/listen/useListen';
import { VoiceHelpButton } from '@/app/reader/listen/VoiceHelpButton';
import { IconButton } from '@/components/IconButton';
import { NoVoiceDialog } from '@/components/NoVoiceDialog';
import { RADII, SHADOWS, SPACING } from '@/constants/layout';
import { LISTEN_STRINGS } from '@/constants/strings/speech';
import { useTheme } from '@/context/ThemeContext';

/** The playback controls, or the no-voice dialog. It draws nothing while `listen` is closed. */
export function ListenBar({ listen }: { listen: Listen }): ReactElement | null {
  const { colors, outline } = useTheme();
  const insets = useSafeAreaInsets();
  if (!listen.isOpen) return null;
  if (listen.status === 'no-voice') return <NoVoiceDialog onClose={listen.close} />;

  return (
    <View
      style={[
        outline,
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.surface },
      ]}
    >
      <View style={styles.content}>
        <ListenNotice status={listen.status} />
        {listen.status === 'failed' && <VoiceHelpButton />}
        <View role="toolbar" aria-label={LISTEN_STRINGS.controls} style={styles.controls}>
          <SpeedButton />
          <IconButton
            icon="play-skip-back"
            label={LISTEN_STRINGS.previous}
            disabled={!listen.hasPrevious}
            onPress={listen.skipToPrevious}
          />
          <PlayButton listen={listen} />
          <IconButton
            icon="play-skip-forward"
            label={LISTEN_STRINGS.next}
            disabled={!listen.hasNext}
            onPress={listen.skipToNext}
          />
          <IconButton
            icon="close"
            label={LISTEN_STRINGS.close}
            onPress={listen.close}
            style={styles.closeButton}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.feature,
    borderTopRightRadius: RADII.feature,
    boxShadow: SHADOWS.floating,
  },
  content: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // Equal end widths keep the play button centred.
  closeButton: { width: SPEED_BUTTON_WIDTH },
});
