import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { flushUpdates } from '@/test/clock';
import { silenceErrorLog } from '@/test/console';
import { openArticle } from '@/test/reader';
import { closeApp, openMenuEntry, press, renderApp } from '@/test/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await openMenuEntry('அமைப்புகள்');
  return app;
}

async function fireSliderEvent(eventName: string, fontScale: number) {
  fireEvent(
    screen.getByTestId('font-size-slider', { includeHiddenElements: true }),
    eventName,
    fontScale,
  );
  await flushUpdates();
}

/** Returns the colour behind `element`: its own, or that of its nearest painted ancestor. */
function findBackgroundColor(element) {
  return (
    StyleSheet.flatten(element.props.style)?.backgroundColor ?? findBackgroundColor(element.parent)
  );
}

test('acceptance 12: 200 % and high contrast enlarge and recolour the text of the Reader', async () => {
  await openSettings();

  await fireSliderEvent('slidingComplete', 200);
  await press('அதிக நிற வேறுபாடு', 'switch');
  await press('அசைவுகளைக் குறை', 'switch');
  await press('பின் செல்');
  await openArticle('midday-meals');

  const [paragraph] = screen.getAllByTestId('article-paragraph');
  const [word] = within(paragraph).getAllByText(/\S/, { includeHiddenElements: true });
  expect(word).toHaveStyle({ fontSize: 38, color: '#ffffff' });
  expect(findBackgroundColor(word)).toBe('#000000');
});

test('the sample text follows the slider during a drag', async () => {
  await openSettings();

  await fireSliderEvent('valueChange', 200);

  expect(screen.getByText('எழுத்து இந்த அளவில் தெரியும்.')).toHaveStyle({ fontSize: 38 });
});

describe('a restart keeps', () => {
  test.each([
    ['switch', 'அதிக நிற வேறுபாடு'],
    ['switch', 'அசைவுகளைக் குறை'],
    ['switch', 'பயன்பாட்டுப் புள்ளிவிவரம்'],
    ['radio', 'இரவு'],
  ])('the %s %s', async (role, name) => {
    const { db } = await openSettings();
    await press(name, role);
    await closeApp();

    await openSettings({ db });

    expect(screen.getByRole(role, { name })).toBeChecked();
  });

  test('the font scale', async () => {
    const { db } = await openSettings();
    await press('எழுத்தைப் பெரிதாக்கு');
    await closeApp();

    await openSettings({ db });

    expect(screen.getByText('110%')).toBeOnTheScreen();
  });
});

test('a setting that cannot be stored is reverted with an error', async () => {
  silenceErrorLog();
  const { db } = await openSettings();
  db.failStatements(/INSERT INTO settings/);

  await press('அசைவுகளைக் குறை', 'switch');

  expect(screen.getByRole('switch', { name: 'அசைவுகளைக் குறை' })).not.toBeChecked();
  expect(screen.getByText(/^சேமிக்க முடியவில்லை/)).toBeOnTheScreen();
});

describe('About', () => {
  beforeEach(async () => {
    await openSettings();
    await press('செயலியைப் பற்றி');
  });

  test('shows the version from the app config', () => {
    expect(screen.getByText('பதிப்பு 2.3.4')).toBeOnTheScreen();
  });

  test('lists a source once, however many articles cite it', async () => {
    await press('ஆதாரங்கள்');

    expect(screen.getAllByText('Wikipedia, K. Kamaraj')).toHaveLength(1);
  });

  test.each([
    ['எழுத்துரு உரிமம்', /^SIL OPEN FONT LICENSE Version 1.1/],
    ['குறியீடுகளின் உரிமம்', 'The MIT License (MIT)'],
  ])('%s opens its licence', async (rowLabel, expected) => {
    await press(rowLabel);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
