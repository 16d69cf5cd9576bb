import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/findChromium';

const port = process.env.PREVIEW_PORT ?? '4173';
const baseURL = `http://127.0.0.1:${port}`;
const viteOptions = '--config dev/preview/vite.config.mts';
const JOURNEY_TIMEOUT_MS = 300_000;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `build/playwright-${port}`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  retries: 0,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  projects: [
    {name: 'behavior', testIgnore: 'e2e/screens/**'},
    {
      name: 'accessibility',
      testMatch: 'screens/accessibility.spec.ts',
      use: {contextOptions: {reducedMotion: 'reduce'}},
      timeout: JOURNEY_TIMEOUT_MS,
    },
    {
      name: 'screenshots',
      testMatch: 'screens/screenshots.spec.ts',
      timeout: JOURNEY_TIMEOUT_MS,
    },
    {
      name: 'gallery',
      testMatch: 'screens/gallery.spec.ts',
      dependencies: ['screenshots'],
    },
  ],
  use: {
    baseURL,
    viewport: {width: 1280, height: 900},
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  webServer: {
    command: `npx vite build ${viteOptions} --logLevel error && npx vite preview ${viteOptions}`,
    env: {PREVIEW_PORT: port},
    url: baseURL,
    timeout: 300_000,
  },
});
