import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MedalReveal } from '@/app/achievements/MedalReveal';
import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { RADII, SPACING } from '@/constants/layout';
import { ACHIEVEMENT_STRINGS } from '@/constants/strings/achievements';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useTheme } from '@/context/ThemeContext';
import { usePendingCelebration } from '@/hooks/useBadges';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { Badge } from '@/types/content';
import type { RouteName, TabParams } from '@/types/navigation';

/** The screens that users return to after earning a badge. None runs a task or a share sheet. */
const INTERRUPTIBLE_ROUTES: readonly (string | undefined)[] = [
  'Home',
  'Library',
  'QuizHub',
  'Cards',
  'Quotes',
  'Achievements',
] satisfies (RouteName | keyof TabParams)[];

/** Shows each newly earned badge once, as soon as the focused `routeName` can be interrupted. */
export function BadgeCelebration({ routeName }: { routeName?: string }): ReactElement | null {
  const navigation = useNavigation();
  const { colors, outline, isLargeText } = useTheme();
  const isAppActive = useIsAppActive();
  const celebration = usePendingCelebration();
  const [revealedBadge, setRevealedBadge] = useState<Badge>();
  if (!celebration || !isAppActive || !INTERRUPTIBLE_ROUTES.includes(routeName)) return null;

  const { badge, postpone, dismiss } = celebration;
  return (
    <Dialog
      illustration={
        <MedalReveal key={badge.id} badge={badge} onRevealed={() => setRevealedBadge(badge)} />
      }
      title={badge.nameTa}
      message={ACHIEVEMENT_STRINGS.celebrationMessage}
      confirmButton={{
        variant: 'accent',
        label: ACHIEVEMENT_STRINGS.showBadges,
        onPress: () => {
          dismiss();
          navigation.navigate('Achievements');
        },
      }}
      cancelLabel={COMMON_STRINGS.close}
      // A second Back press, or a tap meant for the screen below, can close the dialog unseen.
      onCancel={revealedBadge === badge ? dismiss : postpone}
    >
      {/* With large text, the condition would push the buttons out of view. */}
      {!isLargeText && (
        <View style={[styles.condition, outline, { backgroundColor: colors.primaryContainer }]}>
          <Icon name="checkmark-circle" color="onPrimaryContainer" />
          <AppText
            variant="caption"
            weight="semibold"
            color="onPrimaryContainer"
            style={styles.conditionText}
          >
            {badge.conditionTa}
          </AppText>
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  condition: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  conditionText: { flexShrink: 1 },
});
