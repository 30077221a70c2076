import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const THEMES = {
  light: { theme: 'light' },
  dark: { theme: 'dark' },
  contrast: { theme: 'dark', highContrast: true },
} as const;
const SIZES = {
  phone: { viewport: { width: 390, height: 844 }, fontScale: 100 },
  large: { viewport: { width: 360, height: 740 }, fontScale: 200 },
  tablet: { viewport: { width: 768, height: 1024 }, fontScale: 100 },
};

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig<{ settings: object }>({
  fullyParallel: true,
  timeout: 90_000,
  retries: process.env.CI ? 1 : 0,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: SIZES.phone.viewport,
    hasTouch: true,
    isMobile: true,
    timezoneId: 'Asia/Kolkata',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run export --workspace dev && sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`,
    port: PORT,
    timeout: 600_000,
    env: { EXPO_OFFLINE: '1' },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    ...Object.entries(SIZES).flatMap(([sizeName, { viewport, fontScale }]) =>
      Object.entries(THEMES).map(([themeName, settings]) => ({
        name: `${sizeName}-${themeName}`,
        testDir: 'e2e/screenshots',
        use: { viewport, colorScheme: settings.theme, settings: { ...settings, fontScale } },
      })),
    ),
  ],
});
