import { screen } from '@testing-library/react-native';

import { insertSampleReading } from '@/dev/sampleData/reading';
import { createTestDatabase, TEST_NOW } from '@/test/database';
import { pressHardwareBack } from '@/test/device';
import { openMenuEntry, press, renderApp } from '@/test/renderApp';

test.each([
  'காலக்கோடு',
  'பொன்மொழி',
  'குறிப்புகள்',
  'தொகுப்புகள்',
  'பயிற்சி அட்டை',
  'வினாடி வினா',
  'பதக்கங்கள்',
  'அறிக்கை',
  'அமைப்புகள்',
])('the menu entry %s opens the screen of that name', async (name) => {
  await renderApp();

  await openMenuEntry(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test.each([
  [/^இன்றைய சவால்/, 'வினாடி வினா'],
  [/^பயிற்சி அட்டை/, 'பயிற்சி அட்டை'],
  [/^புதிய பதக்கம்/, 'பதக்கங்கள்'],
  ['காலக்கோடு', 'காலக்கோடு'],
  ['பொன்மொழி', 'பொன்மொழி'],
  ['குறிப்புகள்', 'குறிப்புகள்'],
  ['அமைப்புகள்', 'அமைப்புகள்'],
])('the Home control %s opens %s', async (label, expectedTitle) => {
  const db = await createTestDatabase();
  await insertSampleReading(db.connection, TEST_NOW);
  await renderApp({ db });

  await press(label);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test("Android's Back returns from the Library to Home", async () => {
  await renderApp();
  await press('நூலகம்', 'tab');

  await pressHardwareBack();

  expect(screen.getByRole('tab', { name: 'முகப்பு' })).toBeSelected();
});
