import type {FrameLocator, Locator, Page} from '@playwright/test';

type TabName = 'All' | 'OTP' | 'Suspicious' | 'Review' | 'Safe';

/** The app's own screens. */
export class AppPage {
  private readonly frame: FrameLocator;

  constructor(page: Page) {
    this.frame = page.frameLocator('iframe[title="Textward"]');
  }

  getButton(name: string | RegExp): Locator {
    return this.frame.getByRole('button', {name, exact: true});
  }

  /** Ignores the screens that another screen covers. */
  getText(text: string | RegExp): Locator {
    return this.frame.getByText(text, {exact: true}).filter({visible: true});
  }

  getTab(name: TabName): Locator {
    return this.frame.getByRole('tab', {name: new RegExp(`^${name},`)});
  }

  /** Returns the inbox row whose preview contains `previewText`. */
  getThreadRow(previewText: string): Locator {
    return this.frame.getByRole('button', {name: previewText});
  }
}
