import type { AdSlot } from '@/services/adSlot';
import type { Analytics } from '@/services/analytics';
import type { FileService } from '@/services/files';
import type { captureImage } from '@/services/imageCapture';
import type { PdfService } from '@/services/pdf';
import type { SpeechService } from '@/services/speech';
import type { SqlConnection } from '@/types/database';

/** Everything outside the app's own code that an entry point or a test may substitute. */
export interface Services {
  openConnection: () => Promise<SqlConnection>;
  adSlot: AdSlot;
  analytics: Analytics;
  files: FileService;
  pdf: PdfService;
  captureImage: typeof captureImage;
  speech: SpeechService;
  getNow: () => Date;
  /** Returns a number in [0, 1). */
  getRandom: () => number;
}
