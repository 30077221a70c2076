import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRows, SCHEMA_1_BYTES } from '@/test/backup';
import { flushUpdates } from '@/test/clock';
import { createTestDatabase } from '@/test/database';
import { openMenuEntry, press, renderApp } from '@/test/renderApp';

export const RESTORED_MESSAGE = 'உங்கள் தரவு மீட்டெடுக்கப்பட்டது';

export async function openBackupScreen() {
  await openMenuEntry('அமைப்புகள்');
  await press('காப்புப் பிரதி எடு');
}

export async function openRestoreScreen() {
  await openMenuEntry('அமைப்புகள்');
  await press('மீட்டெடு');
}

/** Picks a file that holds `bytes`. The Restore screen must be asking for one. */
export async function pickFile({ files }, bytes: Uint8Array) {
  files.pickResult = { status: 'picked', bytes };
  await press(/கோப்பைத் தேர்ந்தெடு$/);
}

export async function renderWithNotes(noteCount: number) {
  const db = await createTestDatabase();
  await db.insertRows('notes', buildRows('notes', noteCount, { highlightId: null }));
  return renderApp({ db });
}

/** Opens the summary of `bytes`, by default a backup with 1 note. */
export async function openSummary({ storedNoteCount = 0, bytes = SCHEMA_1_BYTES } = {}) {
  const app = await renderWithNotes(storedNoteCount);
  await openRestoreScreen();
  await pickFile(app.services, bytes);
  return app;
}

/** Presses the buttons in order with no render between them, as on a busy JavaScript thread. */
export async function pressBeforeRender(...names: string[]) {
  const buttons = names.map((name) => screen.getAllByRole('button', { name }).at(-1));
  act(() => buttons.forEach((button) => fireEvent.press(button)));
  await flushUpdates();
}
