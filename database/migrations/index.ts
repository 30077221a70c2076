import { INITIAL_SCHEMA } from '@/database/migrations/001-initial-schema';

/**
 * The script at index N upgrades a database from `user_version` N to N + 1. Append only: users'
 * databases have already run every released script.
 */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
