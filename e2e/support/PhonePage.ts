import type {Locator, Page} from '@playwright/test';

/** Android's own UI above the app. */
export class PhonePage {
  readonly toast: Locator;
  private readonly screen: Locator;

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

  readClipboard(): Promise<string> {
    return this.page.evaluate<string>('navigator.clipboard.readText()');
  }
}
