import { createFakeAdSlot } from '@/dev/fakeAdSlot';
import { createFakeAnalytics } from '@/dev/fakeAnalytics';
import type { TestDatabase } from '@/test/database';
import { createFakeFiles } from '@/test/fakes/files';
import { createFakePdf } from '@/test/fakes/pdf';
import { createFakeSpeech } from '@/test/fakes/speech';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

export function createTestServices(db: TestDatabase) {
  return {
    openConnection: async () => db.connection,
    adSlot: createFakeAdSlot(),
    analytics: createFakeAnalytics(),
    files: createFakeFiles(),
    pdf: createFakePdf(),
    captureImage: jest.fn(async () => PNG_SIGNATURE),
    speech: createFakeSpeech(),
    getNow: () => new Date(),
    getRandom: db.getRandom,
  };
}
