import type { ReactElement } from 'react';

import { BadgeCard } from '@/app/achievements/BadgeCard';
import { Grid } from '@/components/Grid';
import { HeaderPill } from '@/components/HeaderPill';
import { PendingScreen } from '@/components/PendingScreen';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ACHIEVEMENT_STRINGS } from '@/constants/strings/achievements';
import { FEATURE_NAMES } from '@/constants/strings/common';
import { useBadgeStatuses } from '@/hooks/useBadges';

export function AchievementsScreen(): ReactElement {
  const statuses = useBadgeStatuses();
  if (!statuses) return <PendingScreen title={FEATURE_NAMES.achievements} />;

  const earnedCount = statuses.filter(({ state }) => state === 'earned').length;
  return (
    <Screen
      title={FEATURE_NAMES.achievements}
      headerActions={
        <HeaderPill
          role="status"
          aria-label={ACHIEVEMENT_STRINGS.formatEarnedCount(earnedCount, statuses.length)}
          icon="ribbon"
          value={`${earnedCount} / ${statuses.length}`}
        />
      }
    >
      <ScreenScrollView>
        <Grid maxColumns={4} minCellWidth={148}>
          {statuses.map((status) => (
            <BadgeCard key={status.badge.id} status={status} />
          ))}
        </Grid>
      </ScreenScrollView>
    </Screen>
  );
}
