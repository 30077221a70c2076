import { screen } from '@testing-library/react-native';

import { silenceErrorLog } from '@/test/console';
import { createTestDatabase } from '@/test/database';
import { extractBodyText } from '@/test/html';
import { openMenuEntry, press, renderApp } from '@/test/renderApp';
import {
  insertAttempts,
  insertCompletion,
  insertReading,
  insertReviews,
} from '@/test/reportActivity';
import { openReports, selectDates } from '@/test/reportScreens';

const NO_ACTIVITY = 'இந்தக் காலத்தில் செயல்பாடு எதுவும் இல்லை';

test('acceptance 10: a range without activity gives a PDF with zeros and the sentence', async () => {
  const db = await createTestDatabase();
  await insertReading(db, '2027-07-14', 600);
  const { services } = await openReports({ db });

  await selectDates('ஜூலை 1', 'ஜூலை 5');
  await press('PDF சேமி');

  expect(services.files.savedFiles).toMatchObject([
    { kind: 'pdf', name: 'kalvikkan-report-2027-07-15-100000.pdf' },
  ]);
  expect(extractBodyText(services.pdf.renderedHtml[0])).toContain(
    `0 முடித்த கட்டுரைகள் 0 படித்த நிமிடங்கள் 0% வினாடி வினா சராசரி 0 அட்டைப் பயிற்சிகள் 0 பெற்ற பதக்கங்கள் ${NO_ACTIVITY}`,
  );
});

describe('figures', () => {
  test('a fresh install shows the no-activity sentence', async () => {
    await openReports();

    expect(screen.getByText(NO_ACTIVITY)).toBeOnTheScreen();
  });

  test('stored activity is totalled on screen', async () => {
    const db = await createTestDatabase();
    await insertCompletion(db, 'midday-meals', '2027-07-01T06:00:00.000Z');
    await insertReading(db, '2027-07-01', 600);
    await insertAttempts(db, '2027-07-02', 'daily', [4]);
    await insertReviews(db, '2027-07-03', 12);
    await db.insertRows('earnedBadges', [
      { badgeId: 'first-article', earnedAt: '2027-07-01T06:00:00.000Z' },
    ]);

    await openReports({ db });

    expect(screen.getAllByRole('group').map((figure) => figure.props['aria-label'])).toEqual([
      'முடித்த கட்டுரைகள்: 1',
      'படித்த நிமிடங்கள்: 10',
      'வினாடி வினா சராசரி: 80%',
      'அட்டைப் பயிற்சிகள்: 12',
      'பெற்ற பதக்கங்கள்: 1',
    ]);
  });

  test('7 days leaves out the eighth day back', async () => {
    const db = await createTestDatabase();
    await insertReading(db, '2027-07-08', 600);
    await insertReading(db, '2027-07-09', 120);
    await openReports({ db });

    await press('7 நாள்', 'radio');

    expect(screen.getByLabelText('படித்த நிமிடங்கள்: 2')).toBeOnTheScreen();
  });
});

describe('export', () => {
  async function openReportsOptedIn() {
    const app = await renderApp();
    await openMenuEntry('அமைப்புகள்');
    await press('பயன்பாட்டுப் புள்ளிவிவரம்', 'switch');
    await press('பின் செல்');
    await openMenuEntry('அறிக்கை');
    return app;
  }

  test('Share opens the share sheet with the PDF', async () => {
    const { services } = await openReports();

    await press('பகிர்');

    expect(services.files.sharedFiles).toMatchObject([{ kind: 'pdf' }]);
  });

  test('a failed print shows an error', async () => {
    silenceErrorLog();
    const { services } = await openReports();
    jest.spyOn(services.pdf, 'renderPdf').mockRejectedValue(new Error('Injected print failure'));

    await press('PDF சேமி');

    expect(screen.getByText(/^கோப்பைச் சேமிக்க முடியவில்லை/)).toBeOnTheScreen();
  });

  test('sends no event by default', async () => {
    const { services } = await openReports();

    await press('PDF சேமி');

    expect(services.analytics.events).toEqual([]);
  });

  test('sends only the day count after the opt-in', async () => {
    const { services } = await openReportsOptedIn();

    await press('PDF சேமி');

    expect(services.analytics.events).toEqual([
      { event: 'report_created', props: { dayCount: 30 } },
    ]);
  });

  test('sends no event for a cancelled Save', async () => {
    const { services } = await openReportsOptedIn();
    services.files.saveResult = 'cancelled';

    await press('PDF சேமி');

    expect(services.analytics.events).toEqual([]);
  });
});
