import { z } from 'zod';

export const MIN_FONT_SCALE = 100;
export const MAX_FONT_SCALE = 200;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  fontScale: z.int().min(MIN_FONT_SCALE).max(MAX_FONT_SCALE),
  theme: z.enum(THEME_PREFERENCES),
  highContrast: z.boolean(),
  reducedMotion: z.boolean(),
  ttsRate: z.number().min(0.75).max(1.5),
  ttsVoice: z.string().nullable(),
  analyticsOptIn: z.boolean(),
  /** The content version against which annotations were last anchored. */
  contentVersion: z.int().nonnegative(),
});
export type Settings = z.infer<typeof settingsSchema>;

export type AppearanceSettings = Pick<
  Settings,
  'fontScale' | 'theme' | 'highContrast' | 'reducedMotion'
>;

export const DEFAULT_SETTINGS: Settings = {
  fontScale: MIN_FONT_SCALE,
  theme: 'system',
  highContrast: false,
  reducedMotion: false,
  ttsRate: 1,
  ttsVoice: null,
  analyticsOptIn: false,
  contentVersion: 0,
};
