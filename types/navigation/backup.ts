export type BackupRouteParams = { Backup: undefined; Restore: undefined };
