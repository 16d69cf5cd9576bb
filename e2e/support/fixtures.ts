import {test as base, expect, type Request} from '@playwright/test';
import {getEmulatorConfig} from '../../dev/backend/emulatorConfig';
import {AppPage} from './AppPage';
import {PanelPage} from './PanelPage';
import {PhonePage} from './PhonePage';

interface Fixtures {
  app: AppPage;
  phone: PhonePage;
  panel: PanelPage;
  /** Grants the role and every permission, then declines the trial offer. */
  completeOnboarding: () => Promise<void>;
  /** Returns the browser's POST requests to the Functions emulator so far. */
  getFunctionCalls: (functionName?: string) => Request[];
  /** The logged errors that a test causes on purpose. */
  expectedError: RegExp | null;
}

const {functionsUrl} = getEmulatorConfig(process.env.EMULATOR_PORT_OFFSET);

/** Each test starts from a fresh install and fails on any uncaught or logged error. */
export const test = base.extend<Fixtures>({
  expectedError: [null, {option: true}],
  page: async ({page, expectedError}, provide) => {
    const errorMessages: string[] = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !expectedError?.test(message.text())) {
        errorMessages.push(message.text());
      }
    });
    await page.goto('/');
    await provide(page);
    expect(errorMessages).toEqual([]);
  },
  app: ({page}, provide) => provide(new AppPage(page)),
  phone: ({page}, provide) => provide(new PhonePage(page)),
  panel: ({page}, provide) => provide(new PanelPage(page)),
  getFunctionCalls: async ({page}, provide) => {
    const requests: Request[] = [];
    page.on('request', request => requests.push(request));
    await provide((functionName = '') =>
      requests.filter(
        request =>
          request.method() === 'POST' &&
          request.url().startsWith(`${functionsUrl}/${functionName}`),
      ),
    );
  },
  completeOnboarding: ({app, phone}, provide) =>
    provide(async () => {
      await app.getButton('Make Textward my SMS app').click();
      await phone.grantAccess();
      await app.getButton('Not now').click();
      await expect(app.getTab('All')).toBeVisible();
    }),
});
