import { openMenuEntry, press } from '@/test/renderApp';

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
  files.pickResult = { status: 'picked', name: 'file.txt', bytes };
  await press(/கோப்பைத் தேர்ந்தெடு$/);
}
