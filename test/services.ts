import { createFakeAdSlot } from '@/dev/fakeAdSlot';
import { createFakeAnalytics } from '@/dev/fakeAnalytics';
import type { TestDatabase } from '@/test/database';

export function createTestServices(db: TestDatabase) {
  return {
    openConnection: async () => db.connection,
    adSlot: createFakeAdSlot(),
    analytics: createFakeAnalytics(),
    getNow: () => new Date(),
    getRandom: db.getRandom,
  };
}
