import type { AdSlot } from '@/services/adSlot';
import type { Analytics } from '@/services/analytics';
import type { SqlConnection } from '@/types/database';

/** Everything outside the app's own code that an entry point or a test may substitute. */
export interface Services {
  openConnection: () => Promise<SqlConnection>;
  adSlot: AdSlot;
  analytics: Analytics;
  getNow: () => Date;
  /** Returns a number in [0, 1). */
  getRandom: () => number;
}
