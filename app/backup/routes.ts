import { BackupScreen } from '@/app/backup/BackupScreen';
import { RestoreScreen } from '@/app/backup/RestoreScreen';
import type { RouteDefinition } from '@/types/navigation';

export const BACKUP_ROUTES: RouteDefinition[] = [
  { name: 'Backup', component: BackupScreen },
  { name: 'Restore', component: RestoreScreen },
];
