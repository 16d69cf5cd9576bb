import type {Locator} from '@playwright/test';
import type {AppPage} from '../support/AppPage';
import type {PanelPage} from '../support/PanelPage';
import type {PhonePage} from '../support/PhonePage';

export interface JourneyContext {
  app: AppPage;
  phone: PhonePage;
  panel: PanelPage;
  completeOnboarding: () => Promise<void>;
  /** Waits for `landmark` and scrolls to it, then hands the screen to the running check. */
  recordScene: (sceneName: string, landmark: Locator) => Promise<void>;
  /** Moves the browser's clock past the timeout of the visible toast. */
  expireToast: () => Promise<void>;
}

/** A sequence of scenes that starts from a fresh install. */
export interface Journey {
  name: string;
  /** The logged errors that the journey causes on purpose. */
  expectedError?: RegExp;
  /** Set when the journey shows dates from the emulators, whose clock cannot be fixed. */
  usesBackendClock?: boolean;
  run: (context: JourneyContext) => Promise<void>;
}
