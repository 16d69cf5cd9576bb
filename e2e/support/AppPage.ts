import {
  expect,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';

type ControlRole = 'link' | 'menuitem' | 'radio' | 'switch' | 'textbox';
type TabName = 'All' | 'OTP' | 'Suspicious' | 'Review' | 'Safe';

/** The app's own screens. */
export class AppPage {
  readonly root: Locator;
  readonly spinner: Locator;
  private readonly frame: FrameLocator;

  constructor(page: Page) {
    this.frame = page.frameLocator('iframe[title="Textward"]');
    this.root = this.frame.locator('body');
    this.spinner = this.frame.getByRole('progressbar', {name: 'Loading'});
  }

  getButton(name: string | RegExp): Locator {
    return this.frame.getByRole('button', {name, exact: true});
  }

  /** Ignores the screens that another screen covers. */
  getText(text: string | RegExp): Locator {
    return this.frame.getByText(text, {exact: true}).filter({visible: true});
  }

  getControl(role: ControlRole, name: string): Locator {
    return this.frame.getByRole(role, {name});
  }

  getTab(name: TabName): Locator {
    return this.frame.getByRole('tab', {name: new RegExp(`^${name},`)});
  }

  /** Returns the inbox row whose preview contains `previewText`. */
  getThreadRow(previewText: string): Locator {
    return this.frame.getByRole('button', {name: previewText});
  }

  /** Waits until the spinner, which appears after a delay, has faded in. */
  async waitForSpinner(): Promise<void> {
    await expect(this.spinner.locator('> *')).toHaveCSS('opacity', '1');
  }

  /** Waits in real time, which unlike a jump of the clock times out no request. */
  async waitForToastToExpire(text: string): Promise<void> {
    await this.getText(text).waitFor();
    await this.getText(text).waitFor({state: 'hidden'});
  }

  async search(query: string): Promise<void> {
    await this.frame.getByRole('searchbox').fill(query);
  }

  /** Chooses an item from the overflow menu of the current screen. */
  async selectMenuItem(name: string): Promise<void> {
    await this.getButton('More options').click();
    await this.getControl('menuitem', name).click();
  }

  /** Opens, from the Inbox, the detail of the thread's newest message. */
  async openDetail(previewText: string): Promise<void> {
    await this.getThreadRow(previewText).click();
    await this.getButton(/Show details$/)
      .last()
      .click();
    await this.getButton('Mark safe').waitFor();
  }

  /** Opens Data and privacy from the Inbox. */
  async openPrivacy(): Promise<void> {
    await this.getButton('Settings').click();
    await this.getButton(/^Data and privacy/).click();
  }

  /** Opens the paywall from the Inbox. */
  async openPaywall(): Promise<void> {
    await this.getButton('Settings').click();
    await this.getButton(/^Subscription/).click();
  }

  /** Returns from the paywall of a trial or Pro user to the Inbox. */
  async closePaywall(): Promise<void> {
    await this.getButton('Done').click();
    await this.getButton('Back').click();
  }

  /** Starts the trial, with cloud checks on, and returns to the Inbox. */
  async startTrial(): Promise<void> {
    await this.openPaywall();
    await this.getButton('Start 14-day trial').click();
    await this.getText('Trial: 14 days left').waitFor();
    await this.closePaywall();
  }
}
