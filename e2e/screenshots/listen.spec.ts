import { type AppDriver, expect, test } from '@/e2e/fixtures';

async function startListening(app: AppDriver, scenario = {}) {
  await app.open({ data: 'empty', ...scenario });
  await app.press('முதல் கட்டுரையில் தொடங்குங்கள்');
  await app.press('கேள்');
}

test('playback', async ({ app, page }) => {
  await startListening(app);
  await app.press('அடுத்த வாக்கியம்');
  await app.capture('listen-playing');

  await app.press('இடைநிறுத்து');
  await app.press('வேகம் 1 மடங்கு');
  await app.capture('listen-paused');

  const nextButton = page.getByRole('button', { name: 'அடுத்த வாக்கியம்' });
  while (await nextButton.isEnabled()) await nextButton.dispatchEvent('click');
  await app.press('தொடர்ந்து கேள்');
  await expect(page.getByText('கட்டுரை முடிந்தது.')).toBeVisible();
  await app.capture('listen-finished');
});

test('engine failure', async ({ app, page }) => {
  await startListening(app, { speech: 'fail' });
  await expect(page.getByText(/^குரல் இயங்கவில்லை/)).toBeVisible();
  await app.capture('listen-failed');
});

test('no Tamil voice', async ({ app, page }) => {
  await startListening(app, { speech: 'none' });
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.capture('listen-no-voice');
});
