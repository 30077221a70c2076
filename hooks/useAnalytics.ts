import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { type Analytics, requireOptIn } from '@/services/analytics';

/** The only way that the app reaches the analytics service, so no event bypasses the opt-in. */
export function useAnalytics(): Analytics {
  return requireOptIn(useServices().analytics, useSettings().analyticsOptIn);
}
