import type {Locator, Page} from '@playwright/test';

/** Android's own UI above the app. */
export class PhonePage {
  readonly toast: Locator;
  readonly screen: Locator;

  constructor(private readonly page: Page) {
    this.screen = page.getByTestId('phone-screen');
    this.toast = this.screen.getByRole('status');
  }

  async answerPrompt(title: RegExp, answer: string): Promise<void> {
    await this.screen
      .getByRole('dialog', {name: title})
      .getByRole('button', {name: answer, exact: true})
      .click();
  }

  /** Grants the role and every permission. */
  async grantAccess(): Promise<void> {
    await this.answerPrompt(/default SMS app/, 'Set as default');
    await this.answerPrompt(/SMS messages/, 'Allow');
    await this.answerPrompt(/contacts/, 'Allow');
    await this.answerPrompt(/notifications/, 'Allow');
  }

  readClipboard(): Promise<string> {
    return this.page.evaluate<string>('navigator.clipboard.readText()');
  }
}
