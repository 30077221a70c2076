import { parseBackup, serializeBackup } from '@/domain/backup';
import {
  buildBackup,
  buildBackupWithRow,
  encodeJson,
  encodeText,
  SCHEMA_1_BYTES,
} from '@/test/backup';
import { BACKUP_MAX_BYTES } from '@/types/backup';

const BACKUP_TEXT = SCHEMA_1_BYTES.toString();

/** Returns the fixture's JSON with the entries of every object replaced by `mapEntries`. */
function rewriteObjects(mapEntries) {
  return JSON.stringify(buildBackup(), (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(mapEntries(Object.entries(value))) : value,
  );
}

function padFixture(byteCount: number) {
  return Buffer.concat([SCHEMA_1_BYTES, Buffer.alloc(byteCount - SCHEMA_1_BYTES.length, ' ')]);
}

describe('parseBackup', () => {
  test.each([
    ['no indentation', JSON.stringify(buildBackup())],
    ['tab indentation', JSON.stringify(buildBackup(), null, '\t')],
    ['a BOM', `\ufeff${BACKUP_TEXT}`],
    ['CRLF line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
    ['reversed key order', rewriteObjects((entries) => entries.reverse())],
    ['unknown keys', rewriteObjects((entries) => [...entries, ['comment', 1]])],
  ])('reads the same backup from a file with %s', (_name, text) => {
    expect(parseBackup(encodeText(text))).toEqual({ ok: true, backup: buildBackup() });
  });

  test.each([
    ['an empty file', new Uint8Array()],
    ['plain text', encodeText('வணக்கம்')],
    ['a truncated file', SCHEMA_1_BYTES.subarray(0, 2000)],
    ['UTF-16', Buffer.from(`\ufeff${BACKUP_TEXT}`, 'utf16le')],
  ])('rejects %s as invalid-json', (_name, bytes) => {
    expect(parseBackup(bytes)).toEqual({ ok: false, errorCode: 'invalid-json' });
  });

  test('rejects malformed UTF-8 inside a note instead of altering the note', () => {
    const bytes = Buffer.from(SCHEMA_1_BYTES);
    bytes[bytes.indexOf('போட்டியை') + 1] = 0x41;

    expect(parseBackup(bytes)).toEqual({ ok: false, errorCode: 'invalid-json' });
  });

  test.each([
    ['null', null],
    ['an array', [buildBackup()]],
    ['another format', { ...buildBackup(), format: 'other' }],
    ['schema 0', { ...buildBackup(), schema: 0 }],
    ['a schema that is not a number', { ...buildBackup(), schema: '1' }],
  ])('rejects %s as wrong-format', (_name, document) => {
    expect(parseBackup(encodeJson(document))).toEqual({ ok: false, errorCode: 'wrong-format' });
  });

  test('reports a newer schema whatever the rest of the file holds', () => {
    const bytes = encodeJson({ format: 'tlh-backup', schema: 2 });

    expect(parseBackup(bytes)).toEqual({ ok: false, errorCode: 'newer-schema' });
  });

  test.each(['exportedAt', 'contentVersion'])('names no table when %s is invalid', (key) => {
    const bytes = encodeJson({ ...buildBackup(), [key]: 'invalid' });

    expect(parseBackup(bytes)).toEqual({ ok: false, errorCode: 'invalid-data', table: null });
  });

  test('names the first table when the file has no tables', () => {
    const bytes = encodeJson({ ...buildBackup(), tables: undefined });

    expect(parseBackup(bytes).table).toBe('readingProgress');
  });

  test('accepts a file of exactly 50 MB', () => {
    expect(parseBackup(padFixture(52_428_800)).ok).toBe(true);
  });

  test('rejects a file one byte over 50 MB', () => {
    expect(parseBackup(padFixture(52_428_801))).toEqual({ ok: false, errorCode: 'too-large' });
  });
});

describe('serializeBackup', () => {
  test('writes compact JSON with unescaped Tamil', () => {
    const { bytes } = serializeBackup(buildBackup());

    expect(Buffer.from(bytes).toString()).toBe(JSON.stringify(buildBackup()));
  });

  test('measures the size limit in bytes, of which a Tamil character has three', () => {
    const textTa = 'க'.repeat(Math.ceil(BACKUP_MAX_BYTES / 3));

    expect(serializeBackup(buildBackupWithRow('quotes', { textTa })).errorCode).toBe('too-large');
  });

  test('refuses a row that parseBackup would reject', () => {
    const backup = buildBackupWithRow('studyCards', { dueDate: 'tomorrow' });

    expect(serializeBackup(backup)).toEqual({
      ok: false,
      errorCode: 'invalid-data',
      table: 'studyCards',
    });
  });
});
