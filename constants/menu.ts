import { FEATURE_NAMES } from '@/constants/strings/common';

export const HOME_SHORTCUTS = [
  { route: 'Timeline', icon: 'time-outline', label: FEATURE_NAMES.timeline },
  { route: 'Quotes', icon: 'chatbox-ellipses-outline', label: FEATURE_NAMES.quotes },
  { route: 'Annotations', icon: 'create-outline', label: FEATURE_NAMES.annotations },
] as const;

/** The centre sheet's entries, in order. */
export const MENU_ENTRIES = [
  ...HOME_SHORTCUTS,
  { route: 'Collections', icon: 'folder-open-outline', label: FEATURE_NAMES.collections },
  { route: 'Cards', icon: 'albums-outline', label: FEATURE_NAMES.cards },
  { route: 'QuizHub', icon: 'help-circle-outline', label: FEATURE_NAMES.quiz },
  { route: 'Achievements', icon: 'ribbon-outline', label: FEATURE_NAMES.achievements },
  { route: 'Reports', icon: 'document-text-outline', label: FEATURE_NAMES.reports },
  { route: 'Settings', icon: 'settings-outline', label: FEATURE_NAMES.settings },
] as const;
