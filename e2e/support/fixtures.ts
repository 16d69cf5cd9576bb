import {test as base, expect} from '@playwright/test';
import {AppPage} from './AppPage';
import {PanelPage} from './PanelPage';
import {PhonePage} from './PhonePage';

interface Fixtures {
  app: AppPage;
  phone: PhonePage;
  panel: PanelPage;
  /** Grants the role and every permission, then waits for the Inbox. */
  completeOnboarding: () => Promise<void>;
}

/** Each test starts from a fresh install and fails on any uncaught or logged error. */
export const test = base.extend<Fixtures>({
  page: async ({page}, provide) => {
    const errorMessages: string[] = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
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
  completeOnboarding: ({app, phone}, provide) =>
    provide(async () => {
      await app.getButton('Make Textward my SMS app').click();
      await phone.answerPrompt(/default SMS app/, 'Set as default');
      await phone.answerPrompt(/SMS messages/, 'Allow');
      await phone.answerPrompt(/contacts/, 'Allow');
      await phone.answerPrompt(/notifications/, 'Allow');
      await expect(app.getTab('All')).toBeVisible();
    }),
});
