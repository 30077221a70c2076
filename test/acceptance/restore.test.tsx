import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildBackup,
  buildBackupWithRow,
  buildRows,
  dumpDatabase,
  encodeJson,
  SCHEMA_1_BYTES,
} from '@/test/backup';
import { openRestoreScreen, pickFile, RESTORED_MESSAGE } from '@/test/backupScreens';
import { flushUpdates } from '@/test/clock';
import { silenceErrorLog } from '@/test/console';
import { createTestDatabase } from '@/test/database';
import { pressHardwareBack, setWindow } from '@/test/device';
import { openMenuEntry, press, renderApp } from '@/test/renderApp';

async function renderWithNotes(noteCount: number) {
  const db = await createTestDatabase();
  await db.insertRows('notes', buildRows('notes', noteCount, { highlightId: null }));
  return renderApp({ db });
}

/** Opens the summary of `bytes`, by default a backup with 1 note. */
async function openSummary({ storedNoteCount = 0, bytes = SCHEMA_1_BYTES } = {}) {
  const app = await renderWithNotes(storedNoteCount);
  await openRestoreScreen();
  await pickFile(app.services, bytes);
  return app;
}

async function pressTwice(name: string) {
  const button = screen.getAllByRole('button', { name }).at(-1);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
}

describe('picking a file', () => {
  test.each([
    ['malformed UTF-8', Uint8Array.of(0x22, 0xe0, 0xae, 0x22), /கோப்பைப் படிக்க முடியவில்லை/],
    ['another format', encodeJson({}), /காப்புப் பிரதி அல்ல/],
    ['a newer schema', encodeJson({ ...buildBackup(), schema: 2 }), /செயலியைப் புதுப்பியுங்கள்/],
    ['an invalid row', encodeJson(buildBackupWithRow('notes', { text: '' })), /‘குறிப்புகள்’ பகுதி/],
    ['an invalid date', encodeJson({ ...buildBackup(), exportedAt: '' }), /நாளிலோ பதிப்பு எண்ணிலோ/],
  ])('a file with %s gets its own message', async (_name, bytes, message) => {
    await openSummary({ bytes });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test.each([
    ['too-large', 'கோப்பு மிகப் பெரியது'],
    ['cancelled', 'சேமித்தவற்றை மீட்டெடுங்கள்'],
  ])('a picker result of %s shows its heading', async (status, name) => {
    const { services } = await renderApp();
    services.files.pickResult = { status };
    await openRestoreScreen();

    await press('கோப்பைத் தேர்ந்தெடு');

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('after a failed read another file can be picked', async () => {
    silenceErrorLog();
    const { services } = await renderApp();
    jest.spyOn(services.files, 'pickFile').mockRejectedValueOnce(new Error('Offline provider'));
    await openRestoreScreen();
    await press('கோப்பைத் தேர்ந்தெடு');
    expect(screen.getByText('கோப்பைத் திறக்க முடியவில்லை')).toBeOnTheScreen();

    await pickFile(services, SCHEMA_1_BYTES);

    expect(screen.getByText('காப்புப் பிரதி எடுத்த நாள்')).toBeOnTheScreen();
  });

  test('a double tap opens one picker', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.files, 'pickFile');
    await openRestoreScreen();

    await pressTwice('கோப்பைத் தேர்ந்தெடு');

    expect(services.files.pickFile).toHaveBeenCalledTimes(1);
  });
});

describe('the summary', () => {
  test('shows the date, both counts and that stored data will be replaced', async () => {
    await openSummary({ storedNoteCount: 20 });

    expect(screen.getByText('ஜூலை 10, 2027, 18:45')).toBeOnTheScreen();
    expect(screen.getByLabelText('குறிப்புகள்: இப்போது 20, கோப்பில் 1')).toBeOnTheScreen();
    expect(screen.getByText('இப்போதுள்ள தரவு மாற்றப்படும்')).toBeOnTheScreen();
  });

  test.each([
    ['வேண்டாம்', 20],
    ['மீட்டெடு', 1],
  ])('%s leaves %i of 20 notes', async (buttonName, expectedCount) => {
    const { db } = await openSummary({ storedNoteCount: 20 });

    await press(buttonName);

    expect(await db.selectRows('notes')).toHaveLength(expectedCount);
  });

  test('is still open after backing up first', async () => {
    const { services } = await openSummary({ storedNoteCount: 20 });

    await press('முதலில் காப்புப் பிரதி எடு');
    await press('சேமி');
    await press('பின் செல்');

    expect(services.files.savedFiles).toHaveLength(1);
    expect(screen.getByLabelText('குறிப்புகள்: இப்போது 20, கோப்பில் 1')).toBeOnTheScreen();
  });

  test('titles each count at the largest text on a 320 dp screen, where columns do not fit', async () => {
    setWindow({ width: 320, fontScale: 2.5 });

    await openSummary();

    expect(screen.getByLabelText(/^குறிப்புகள்:/)).toHaveTextContent(/இப்போது0கோப்பில்1/);
  });
});

describe('restoring', () => {
  test('returns to a Home screen that shows the restored data', async () => {
    await openSummary();

    await press('மீட்டெடு');

    expect(screen.getByText(RESTORED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /62%/ })).toBeOnTheScreen();
  });

  test('a failure in the last table of 5,000 rows shows an error and changes nothing', async () => {
    silenceErrorLog();
    const bytes = encodeJson(buildBackup({ cardReviews: buildRows('cardReviews', 5000) }));
    const { db } = await openSummary({ storedNoteCount: 3, bytes });
    const rowsBefore = await dumpDatabase(db);
    db.failStatements(/INSERT INTO settings/);

    await press('மீட்டெடு');

    expect(screen.getByText('மீட்டெடுக்க முடியவில்லை')).toBeOnTheScreen();
    expect(await dumpDatabase(db)).toEqual(rowsBefore);
  });

  test('a failed restore can be retried without picking the file again', async () => {
    silenceErrorLog();
    const { db } = await openSummary();
    db.failStatements(/COMMIT/);
    await press('மீட்டெடு');
    db.clearFaults();

    await press('மீண்டும் முயல்க');

    expect(screen.getByText(RESTORED_MESSAGE)).toBeOnTheScreen();
  });

  test.each([
    ['the back arrow', () => press('பின் செல்')],
    ['the system Back button', pressHardwareBack],
  ])('progress stays on screen after %s', async (_name, goBack) => {
    const { db } = await openSummary();
    db.delayStatements(/INSERT INTO studyCards/, 1000);
    await press('மீட்டெடு');

    await goBack();

    expect(screen.getByText('54%')).toBeOnTheScreen();
  });

  test('a double tap restores once', async () => {
    const { db } = await openSummary();
    const execAsync = jest.spyOn(db.connection, 'execAsync');

    await pressTwice('மீட்டெடு');

    expect(execAsync.mock.calls).toEqual([['BEGIN IMMEDIATE'], ['COMMIT']]);
  });

  test('a pending undo is cancelled before any row is replaced', async () => {
    const { db, services } = await renderWithNotes(1);
    await openMenuEntry('குறிப்புகள்');
    await press(/நீக்கு/);
    await press('பின் செல்');
    await openRestoreScreen();
    await pickFile(services, SCHEMA_1_BYTES);
    expect(screen.getByText('திரும்பப் பெறு')).toBeOnTheScreen();
    db.delayStatements(/BEGIN/, 1000);

    await press('மீட்டெடு');

    expect(screen.queryByText('திரும்பப் பெறு')).toBeNull();
  });

  test('speech stops', async () => {
    const { speech } = (await openSummary()).services;
    speech.speak('வணக்கம்', { voice: speech.voices[0], rate: 1 });

    await press('மீட்டெடு');

    expect(speech.currentText).toBeNull();
  });
});
