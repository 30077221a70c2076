import { z } from 'zod';

import { findConstraintViolation } from '@/domain/backupConstraints';
import { instantSchema, parseRows } from '@/domain/backupRows';
import {
  type Backup,
  BACKUP_MAX_BYTES,
  BACKUP_TABLE_NAMES,
  type BackupFailure,
  type BackupTableName,
  type BackupTables,
  type RowCounts,
} from '@/types/backup';

const FORMAT = 'tlh-backup';
const SCHEMA_VERSION = 1;

/** The tables that a file may omit. */
const DEFAULT_TABLES = { cardReviews: [] };

/** The fields that every schema version shares. They are checked first. */
const signatureSchema = z.object({ format: z.literal(FORMAT), schema: z.int().positive() });

const envelopeSchema = signatureSchema.extend({
  exportedAt: instantSchema,
  contentVersion: z.int().nonnegative(),
  // Any other value is reported as a missing table.
  tables: z.record(z.string(), z.unknown()).catch({}),
});

export type ParseBackupResult = { ok: true; backup: Backup } | BackupFailure;
export type SerializeBackupResult = { ok: true; bytes: Uint8Array } | BackupFailure;

/** Reads a backup file. The returned rows satisfy every constraint of the database. */
export function parseBackup(bytes: Uint8Array): ParseBackupResult {
  if (bytes.length > BACKUP_MAX_BYTES) return { ok: false, errorCode: 'too-large' };
  let document: unknown;
  try {
    // The decoder drops a BOM, and `fatal` makes it throw on malformed UTF-8.
    document = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return { ok: false, errorCode: 'invalid-json' };
  }
  return validateBackup(document);
}

/** Returns compact UTF-8 JSON, or the error with which `parseBackup` would reject that file. */
export function serializeBackup(
  contents: Omit<Backup, 'format' | 'schema'>,
): SerializeBackupResult {
  const result = validateBackup({ format: FORMAT, schema: SCHEMA_VERSION, ...contents });
  if (!result.ok) return result;
  const bytes = new TextEncoder().encode(JSON.stringify(result.backup));
  if (bytes.length > BACKUP_MAX_BYTES) return { ok: false, errorCode: 'too-large' };
  return { ok: true, bytes };
}

export function countBackupRows({ tables }: Backup): RowCounts {
  const entries = BACKUP_TABLE_NAMES.map((table) => [table, tables[table].length]);
  return Object.fromEntries(entries) as RowCounts;
}

function validateBackup(document: unknown): ParseBackupResult {
  const signature = signatureSchema.safeParse(document);
  if (!signature.success) return { ok: false, errorCode: 'wrong-format' };
  if (signature.data.schema > SCHEMA_VERSION) return { ok: false, errorCode: 'newer-schema' };

  const envelope = envelopeSchema.safeParse(document);
  if (!envelope.success) return { ok: false, errorCode: 'invalid-data', table: null };

  const result = parseTables({ ...DEFAULT_TABLES, ...envelope.data.tables });
  return result.ok ? { ok: true, backup: { ...envelope.data, tables: result.tables } } : result;
}

function parseTables(
  input: Record<string, unknown>,
): { ok: true; tables: BackupTables } | BackupFailure {
  const rowsByTable: Partial<Record<BackupTableName, object[]>> = {};
  for (const table of BACKUP_TABLE_NAMES) {
    const rows = parseRows(table, input[table]);
    if (!rows) return { ok: false, errorCode: 'invalid-data', table };
    rowsByTable[table] = rows;
  }
  const tables = rowsByTable as BackupTables;
  const table = findConstraintViolation(tables);
  return table ? { ok: false, errorCode: 'invalid-data', table } : { ok: true, tables };
}
