import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import type { TextVariant } from '@/constants/typography';
import type { QuizQuestion } from '@/types/content';
import type { DateKey } from '@/types/date';
import type { QuizAttempt } from '@/types/quiz';
import { addDaysToDateKey, formatDate } from '@/utils/date';

/** Formats `totalSeconds` as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatAttemptName({ mode, date }: QuizAttempt, today: DateKey): string {
  const isPastDailyQuiz = mode === 'daily' && date !== today;
  return isPastDailyQuiz ? QUIZ_STRINGS.pastDailyName : QUIZ_STRINGS.modeNames[mode];
}

export function formatAttemptDate({ date }: QuizAttempt, today: DateKey): string {
  if (date === today) return QUIZ_STRINGS.today;
  return date === addDaysToDateKey(today, -1) ? QUIZ_STRINGS.yesterday : formatDate(date);
}

/** The font's digits are small, so options that are all numbers take the next larger style. */
export function getOptionVariant({ options }: QuizQuestion): TextVariant {
  return options.every((option) => /^[\d,.%]+$/.test(option)) ? 'heading' : 'label';
}
