import { screen } from '@testing-library/react-native';

import { buildBackup, buildBackupWithRow, encodeJson, SCHEMA_1_BYTES } from '@/test/backup';
import { openRestoreScreen, openSummary, pickFile, pressBeforeRender } from '@/test/backupScreens';
import { silenceErrorLog } from '@/test/console';
import { press, renderApp } from '@/test/renderApp';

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

  await pressBeforeRender('கோப்பைத் தேர்ந்தெடு', 'கோப்பைத் தேர்ந்தெடு');

  expect(services.files.pickFile).toHaveBeenCalledTimes(1);
});

test('a double tap on Cancel does not reopen the picker', async () => {
  const { services } = await openSummary();
  jest.spyOn(services.files, 'pickFile');

  await press('வேண்டாம்');
  await press('கோப்பைத் தேர்ந்தெடு');

  expect(services.files.pickFile).not.toHaveBeenCalled();
});
