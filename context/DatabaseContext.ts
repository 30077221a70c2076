import { createRequiredContext } from '@/context/createRequiredContext';
import type { Database } from '@/types/database';

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('DatabaseContext');
