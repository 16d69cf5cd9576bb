import type {Locator, Page} from '@playwright/test';

/** The controls beside the phone. */
export class PanelPage {
  private readonly root: Locator;

  constructor(page: Page) {
    this.root = page.getByRole('complementary', {name: 'Phone controls'});
  }

  getNotification(senderName: string): Locator {
    return this.root.getByRole('article', {name: senderName});
  }

  async pressButton(name: string): Promise<void> {
    await this.root.getByRole('button', {name, exact: true}).click();
  }

  async receiveText(address: string, body: string): Promise<void> {
    await this.root.getByLabel('From', {exact: true}).fill(address);
    await this.root.getByLabel('Text', {exact: true}).fill(body);
    await this.pressButton('Receive');
  }
}
