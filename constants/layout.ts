export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const RADII = { control: 14, card: 16, feature: 24, header: 30, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const SHADOWS = {
  card: '0px 2px 8px rgba(15, 23, 42, 0.08)',
  floating: '0px 4px 20px rgba(15, 23, 42, 0.22)',
} as const;

/** Centres content on a tablet and keeps its lines readable. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;

/** The `contentContainerStyle` of a screen's scroll view or list. */
export const SCREEN_CONTENT = {
  ...CONTENT_COLUMN,
  flexGrow: 1,
  gap: SPACING.md,
  paddingHorizontal: SPACING.screen,
  paddingTop: SPACING.lg,
  paddingBottom: SPACING.xl,
} as const;
