import { screen } from '@testing-library/react-native';

import { buildBackup, buildRows, dumpDatabase, encodeJson, SCHEMA_1_BYTES } from '@/test/backup';
import {
  openRestoreScreen,
  openSummary,
  pickFile,
  pressBeforeRender,
  renderWithNotes,
  RESTORED_MESSAGE,
} from '@/test/backupScreens';
import { advanceTime } from '@/test/clock';
import { silenceErrorLog } from '@/test/console';
import { pressHardwareBack, setWindow } from '@/test/device';
import { openMenuEntry, press } from '@/test/renderApp';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/utils/useActionLock';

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

  test('can be reopened and confirmed after Cancel', async () => {
    const { db, services } = await openSummary({ storedNoteCount: 20 });
    await press('வேண்டாம்');
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    await pickFile(services, SCHEMA_1_BYTES);
    await press('மீட்டெடு');

    expect(await db.selectRows('notes')).toHaveLength(1);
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
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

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

    await pressBeforeRender('மீட்டெடு', 'மீட்டெடு');

    expect(execAsync.mock.calls).toEqual([['BEGIN IMMEDIATE'], ['COMMIT']]);
  });

  test('a double tap that moves from Cancel to Restore replaces nothing', async () => {
    const { db } = await openSummary({ storedNoteCount: 20 });

    await pressBeforeRender('வேண்டாம்', 'மீட்டெடு');

    expect(await db.selectRows('notes')).toHaveLength(20);
  });

  test('a double tap that moves from Restore to Cancel still reports the restore', async () => {
    await openSummary();

    await pressBeforeRender('மீட்டெடு', 'வேண்டாம்');

    expect(screen.getByText(RESTORED_MESSAGE)).toBeOnTheScreen();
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
