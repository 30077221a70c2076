import { type AppDriver, expect, test } from '@/e2e/fixtures';

async function openReports(app: AppDriver, scenario = {}) {
  await app.open(scenario);
  await app.openMenuEntry('அறிக்கை');
  await expect(app.page.getByText('படித்த நிமிடங்கள்')).toBeVisible();
}

test('figures and the calendar', async ({ app }) => {
  await openReports(app);
  await app.capture('reports');

  await app.page.getByText('மின்னல் வேகம்').last().scrollIntoViewIfNeeded();
  await app.press(/சேமி$/);
  await app.capture('reports-saved');

  await app.press('வேறு', 'radio');
  await app.capture('reports-calendar');

  await app.press('முந்தைய மாதம்');
  await app.press(/^\S+ 22, \d+, /);
  await app.press(/^\S+ 9, \d+, /);
  await app.capture('reports-calendar-range');
});

test('no activity', async ({ app }) => {
  await openReports(app, { data: 'empty' });
  await app.capture('reports-empty');
});

test('an export in progress', async ({ app }) => {
  await openReports(app, { files: 'block' });
  await app.press('பகிர்');
  await app.capture('reports-working');
});

test('a failed export', async ({ app }) => {
  await openReports(app, { files: 'fail' });
  await app.press(/சேமி$/);
  await app.capture('reports-failed');
});
