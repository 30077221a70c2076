import { type AppDriver, expect, test } from '@/e2e/fixtures';

async function openSettings(app: AppDriver, scenario = {}) {
  await app.open(scenario);
  await app.openMenuEntry('அமைப்புகள்');
}

async function scrollToButton(app: AppDriver, name: string) {
  await app.page.getByRole('button', { name }).scrollIntoViewIfNeeded();
}

test('settings', async ({ app }) => {
  await openSettings(app);
  await app.capture('settings');

  await app.press('பயன்பாட்டுப் புள்ளிவிவரம்', 'switch');
  await scrollToButton(app, 'செயலியைப் பற்றி');
  await app.capture('settings-usage-statistics');
});

test('voice settings', async ({ app }) => {
  await openSettings(app);
  await app.press(/^தமிழ்க் குரல்/);
  await app.capture('voice');

  await app.press('குரல் 2 · இலங்கை', 'radio');
  await app.capture('voice-playing');
});

test('a voice that fails', async ({ app }) => {
  await openSettings(app, { speech: 'fail' });
  await app.press(/^தமிழ்க் குரல்/);
  await app.press('கேட்டுப் பார்');
  await app.capture('voice-failed');
});

test('no Tamil voice', async ({ app }) => {
  await openSettings(app, { speech: 'none' });
  await app.press(/^தமிழ்க் குரல்/);
  await app.capture('voice-none');
});

test('about', async ({ app }) => {
  await openSettings(app);
  await app.press(/^செயலியைப் பற்றி/);
  await expect(app.page.getByText(/^பதிப்பு \d+\.\d+\.\d+$/)).toBeVisible();
  await app.capture('about');

  await app.press('ஆதாரங்கள்');
  await app.capture('about-sources');

  await app.press('பின் செல்');
  await scrollToButton(app, 'குறியீடுகளின் உரிமம்');
  await app.capture('about-privacy');

  await app.press(/^எழுத்துரு உரிமம்/);
  await app.capture('about-licence');
});
