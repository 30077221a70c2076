import { type ReactElement, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { ListenStatus } from '@/app/reader/listen/ListenPlayer';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { RADII, SPACING } from '@/constants/layout';
import { LISTEN_STRINGS } from '@/constants/strings/speech';
import type { ColorName } from '@/constants/themes';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/utils/useAnnouncement';

const HINT_DURATION_MS = 8000;

interface Notice {
  icon: IconName;
  message: string;
  background: ColorName;
  foreground: ColorName;
}

const STATUS_NOTICES: Partial<Record<ListenStatus, Notice>> = {
  failed: {
    icon: 'alert-circle',
    message: LISTEN_STRINGS.failed,
    background: 'errorContainer',
    foreground: 'onErrorContainer',
  },
  finished: {
    icon: 'checkmark-circle',
    message: LISTEN_STRINGS.finished,
    background: 'primaryContainer',
    foreground: 'onPrimaryContainer',
  },
};

/** An iPhone's silent switch can mute speech, and an app cannot read its position. */
const SILENT_MODE_HINT: Notice = {
  icon: 'notifications-off-outline',
  message: LISTEN_STRINGS.silentModeHint,
  background: 'surfaceVariant',
  foreground: 'textSecondary',
};

/** Says why speech has ended. On iOS it also shows a hint for its first few seconds. */
export function ListenNotice({ status }: { status: ListenStatus }): ReactElement | null {
  const { colors, outline } = useTheme();
  const [isHintVisible, setIsHintVisible] = useState(Platform.OS === 'ios');
  const statusNotice = STATUS_NOTICES[status];

  useEffect(() => {
    const timer = setTimeout(() => setIsHintVisible(false), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  useAnnouncement(statusNotice?.message);

  if (!statusNotice && !isHintVisible) return null;
  const { icon, message, background, foreground } = statusNotice ?? SILENT_MODE_HINT;
  return (
    <View style={[styles.notice, outline, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={22} color={foreground} />
      <AppText
        variant="caption"
        color={foreground}
        maxScale={MAX_BAR_TEXT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  message: { flex: 1 },
});
