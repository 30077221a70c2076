import { openMenuEntry, press, renderApp } from '@/test/renderApp';

export async function openReports(options = {}) {
  const app = await renderApp(options);
  await openMenuEntry('அறிக்கை');
  return app;
}

export async function selectDates(...monthDays: string[]) {
  await press('வேறு', 'radio');
  for (const monthDay of monthDays) await press(new RegExp(`^${monthDay}, 2027, `));
  await press('அறிக்கையைக் காட்டு');
}
