import fc from 'fast-check';

import { reconcileStoredData } from '@/database/commands/reconcileStoredData';
import { parseBackup } from '@/domain/backup';
import {
  buildBackup,
  createSampleDatabase,
  decodeJson,
  dumpDatabase,
  encodeJson,
  exportBytes,
  omitKeys,
  parseValidBackup,
  restoreBytes,
} from '@/test/backup';
import { storedTablesArbitrary } from '@/test/backupArbitraries';
import { createTestDatabase } from '@/test/database';

const SEED = 1;
const VALID_BYTES = encodeJson(buildBackup());

const byteIndex = fc.nat(VALID_BYTES.length - 1);

const flippedBit = fc
  .tuple(byteIndex, fc.nat(7))
  .map(([index, bit]) => VALID_BYTES.with(index, VALID_BYTES[index] ^ (1 << bit)));

const removedBytes = fc
  .tuple(byteIndex, fc.integer({ min: 1, max: 300 }))
  .map(([start, count]) =>
    VALID_BYTES.filter((_, index) => index < start || index >= start + count),
  );

const FIELDS = Object.entries(buildBackup().tables).flatMap(([table, rows]) =>
  rows.flatMap((row, rowIndex) => Object.keys(row).map((field) => ({ table, rowIndex, field }))),
);
const BOUNDARY_VALUES = [undefined, null, '', ' ', '\0', '\ud800', -1, 0, 0.5, 2 ** 53 - 1, 1e308];

/** A value from another row of the same column produces duplicate keys. */
const replacedField = fc.constantFrom(...FIELDS).chain(({ table, rowIndex, field }) => {
  const columnValues = buildBackup().tables[table].map((row) => row[field]);
  return fc
    .oneof(fc.constantFrom(...BOUNDARY_VALUES), fc.constantFrom(...columnValues), fc.jsonValue())
    .map((value) => {
      const backup = buildBackup();
      backup.tables[table][rowIndex][field] = value;
      return encodeJson(backup);
    });
});

const corruptedBytes = fc.noBias(fc.oneof(flippedBit, removedBytes, replacedField));

/** Drops what `reconcileRows` may change: anchors, the content version and new badges. */
function omitReconciledValues(tables, badgeCount: number) {
  const anchorFields = ['paragraph', 'start', 'end', 'excerpt', 'contentVersion'];
  const earnedBadges = tables.earnedBadges.slice(0, badgeCount);
  return omitKeys({ ...tables, earnedBadges }, anchorFields);
}

test('export then restore reproduces any stored data, row for row', async () => {
  const target = await createSampleDatabase();

  await fc.assert(
    fc.asyncProperty(storedTablesArbitrary, async (tables) => {
      const source = await createTestDatabase();
      for (const [table, rows] of Object.entries(tables)) await source.insertRows(table, rows);
      await source.runCommand(reconcileStoredData, undefined);
      await source.connection.execAsync('UPDATE earnedBadges SET isCelebrationPending = 0');

      await restoreBytes(target, await exportBytes(source));

      expect(await dumpDatabase(target)).toEqual(await dumpDatabase(source));
    }),
    { seed: SEED },
  );
});

// A rejected file changes nothing, because `parseBackup` has no access to the database.
test('any corrupted file is either rejected or restored whole', async () => {
  const db = await createSampleDatabase();

  await fc.assert(
    fc.asyncProperty(corruptedBytes, async (bytes) => {
      fc.pre(parseBackup(bytes).ok);
      const { tables } = parseValidBackup(bytes);
      const badgeCount = tables.earnedBadges.length;

      await restoreBytes(db, bytes);

      const restored = decodeJson(await exportBytes(db)).tables;
      expect(omitReconciledValues(restored, badgeCount)).toEqual(
        omitReconciledValues(tables, badgeCount),
      );
    }),
    { seed: SEED, numRuns: 300 },
  );
});

test('any truncated file is rejected', () => {
  fc.assert(
    fc.property(byteIndex, (length) => {
      expect(parseBackup(VALID_BYTES.subarray(0, length)).errorCode).toBe('invalid-json');
    }),
    { seed: SEED },
  );
});
