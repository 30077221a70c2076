import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '@/test/clock';
import { press } from '@/test/renderApp';
import { openReports, selectDates } from '@/test/reportScreens';

const DEFAULT_RANGE = 'ஜூன் 16, 2027 – ஜூலை 15, 2027';

describe('range', () => {
  test('defaults to the last 30 days, today included', async () => {
    await openReports();

    expect(screen.getByText(DEFAULT_RANGE)).toBeOnTheScreen();
  });

  test('moves forward at midnight', async () => {
    jest.setSystemTime(new Date('2027-07-15T23:59:00+05:30'));
    await openReports();

    await advanceTime(60_000);

    expect(screen.getByText('ஜூன் 17, 2027 – ஜூலை 16, 2027')).toBeOnTheScreen();
  });

  test.each([
    [['ஜூலை 3', 'ஜூலை 9'], 'ஜூலை 3, 2027 – ஜூலை 9, 2027'],
    [['ஜூலை 9', 'ஜூலை 3'], 'ஜூலை 3, 2027 – ஜூலை 9, 2027'],
    [['ஜூலை 9'], 'ஜூலை 9, 2027'],
    [['ஜூலை 3', 'ஜூலை 9', 'ஜூலை 5'], 'ஜூலை 5, 2027'],
  ])('after tapping %j is %s', async (monthDays, expected) => {
    await openReports();

    await selectDates(...monthDays);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('is unchanged when the calendar is closed without confirming', async () => {
    await openReports();
    await press('வேறு', 'radio');
    await press(/^ஜூலை 3, 2027, /);

    await press('மூடு');

    expect(screen.getByText(DEFAULT_RANGE)).toBeOnTheScreen();
  });
});

describe.each([
  ['Asia/Kolkata', '2027-07-15T00:30:00+05:30'],
  ['America/Los_Angeles', '2027-07-15T23:30:00-07:00'],
])('the calendar in %s at %s', (timeZone, now) => {
  beforeEach(async () => {
    setTimeZone(timeZone);
    jest.setSystemTime(new Date(now));
    await openReports();
  });

  test('accepts a range from the first of the month to today', async () => {
    await selectDates('ஜூலை 1', 'ஜூலை 15');

    expect(screen.getByText('ஜூலை 1, 2027 – ஜூலை 15, 2027')).toBeOnTheScreen();
  });

  test('offers no future date', async () => {
    await press('வேறு', 'radio');

    expect(screen.getByLabelText('ஜூலை 16, 2027, வெள்ளி')).toBeDisabled();
    expect(screen.getByLabelText('அடுத்த மாதம்')).toBeDisabled();
  });
});

test('a change of month is announced in Tamil', async () => {
  await openReports();
  await press('வேறு', 'radio');

  await press('முந்தைய மாதம்');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('ஜூன் 2027');
});

test('the prompt for a second date is announced', async () => {
  await openReports();
  await press('வேறு', 'radio');

  await press(/^ஜூலை 3, 2027, /);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'இன்னொரு தேதியைத் தொடுங்கள்.',
  );
});
