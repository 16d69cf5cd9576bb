import type {Locator, Page} from '@playwright/test';
import type {CallFault} from '../../dev/preview/runtime/createFaultGate';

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

  async setSwitch(name: string, isOn: boolean): Promise<void> {
    await this.root.getByRole('switch', {name, exact: true}).setChecked(isOn);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.setSwitch('Online', isOnline);
  }

  async setRoleHeld(isHeld: boolean): Promise<void> {
    await this.setSwitch('Default SMS app', isHeld);
  }

  async setFault(
    fieldName: 'Reading texts' | 'Reading the database' | 'Writing files',
    fault: CallFault,
  ): Promise<void> {
    await this.root.getByLabel(fieldName).selectOption(fault);
  }

  /** Selects an option of the Display section, which relaunches the app. */
  async setDisplay(fieldName: string, label: string): Promise<void> {
    await Promise.all([
      this.root.page().waitForEvent('load'),
      this.root.getByLabel(fieldName).selectOption({label}),
    ]);
  }

  /** Returns the line that counts the rows of the system store. */
  getSystemStoreCount(): Locator {
    return this.root
      .getByRole('region', {name: 'Phone storage'})
      .getByText(/ messages$/);
  }

  async setBackend(label: 'Works' | 'Returns errors'): Promise<void> {
    await this.root.getByLabel('The backend').selectOption({label});
  }

  /** Moves the start of the trial in the emulator's record. */
  async backdateTrial(dayCount: 13 | 15): Promise<void> {
    await this.pressButton(`Trial began ${dayCount} days ago`);
    await this.root.getByText('Relaunch to see it').waitFor();
  }

  async relaunchApp(): Promise<void> {
    await Promise.all([
      this.root.page().waitForEvent('load'),
      this.pressButton('Relaunch'),
    ]);
  }

  async receiveText(address: string, body: string): Promise<void> {
    await this.root.getByLabel('From', {exact: true}).fill(address);
    await this.root.getByLabel('Text', {exact: true}).fill(body);
    await this.pressButton('Receive');
  }
}
