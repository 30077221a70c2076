import type { ReactElement } from 'react';

import { formatDuration } from '@/app/quiz/formatting';
import { HeaderPill } from '@/components/HeaderPill';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { getRemainingSeconds } from '@/domain/quiz';
import { useElapsedSeconds } from '@/hooks/useQuizClock';
import { useAnnouncement } from '@/utils/useAnnouncement';

const WARNING_SECONDS = 15;

export function Countdown({ startedAt }: { startedAt: string }): ReactElement {
  const remainingSeconds = getRemainingSeconds(useElapsedSeconds(startedAt));
  const label = QUIZ_STRINGS.formatRemainingTime(remainingSeconds);
  const isUrgent = remainingSeconds <= WARNING_SECONDS;

  useAnnouncement(remainingSeconds === WARNING_SECONDS ? label : undefined);

  return (
    <HeaderPill
      role="timer"
      aria-label={label}
      icon={isUrgent ? 'alarm' : 'timer-outline'}
      value={formatDuration(remainingSeconds)}
      isUrgent={isUrgent}
    />
  );
}
