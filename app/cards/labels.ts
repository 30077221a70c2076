import { CARD_STRINGS } from '@/constants/strings/cards';
import { CLOZE_BLANK } from '@/domain/cardDrafts';
import type { DateKey } from '@/types/date';
import { addDaysToDateKey, formatDate } from '@/utils/date';

/** An overdue card is labelled as due today. */
export function formatDueDate(dueDate: DateKey, today: DateKey): string {
  if (dueDate <= today) return CARD_STRINGS.today;
  if (dueDate === addDaysToDateKey(today, 1)) return CARD_STRINGS.tomorrow;
  return formatDate(dueDate, 'MMMM\u00a0d');
}

/** Names the blank in `front`, which a screen reader would skip or spell out. */
export function formatSpokenFront(front: string): string {
  return front.replaceAll(CLOZE_BLANK, CARD_STRINGS.spokenBlank);
}
