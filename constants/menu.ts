import { FEATURE_NAMES } from '@/constants/strings/common';

/** The centre sheet's entries, in order. Home repeats the first row. */
export const MENU_ENTRIES = [
  { route: 'Timeline', icon: 'time-outline', label: FEATURE_NAMES.timeline },
  { route: 'Quotes', icon: 'chatbox-ellipses-outline', label: FEATURE_NAMES.quotes },
  { route: 'Annotations', icon: 'create-outline', label: FEATURE_NAMES.annotations },
  { route: 'Collections', icon: 'folder-open-outline', label: FEATURE_NAMES.collections },
  { route: 'Cards', icon: 'albums-outline', label: FEATURE_NAMES.cards },
  { route: 'QuizHub', icon: 'help-circle-outline', label: FEATURE_NAMES.quiz },
  { route: 'Achievements', icon: 'ribbon-outline', label: FEATURE_NAMES.achievements },
  { route: 'Reports', icon: 'document-text-outline', label: FEATURE_NAMES.reports },
  { route: 'Settings', icon: 'settings-outline', label: FEATURE_NAMES.settings },
] as const;
