import {expect, type Locator, type Page} from '@playwright/test';
import type {AppPage} from './support/AppPage';
import {test} from './support/fixtures';

const PAUSE_DELAY_MS = 60_000;
const ENTRY_DURATION_MS = 1000;

/** Shows a toast without an action while the clock is paused, so that it neither moves nor expires. */
async function showPausedToast(page: Page, app: AppPage): Promise<Locator> {
  await app.getButton('More options').click();
  await page.clock.pauseAt(Date.now() + PAUSE_DELAY_MS);
  await app.getControl('menuitem', 'Mark all as read').click();
  const toastText = app.getText(/marked as read$/);
  await toastText.waitFor();
  return toastText;
}

async function getCenter(locator: Locator): Promise<{x: number; y: number}> {
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error('locator must be visible');
  }
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

test.use({
  // Pausing moves the clock forward, past the timeout of any request in flight.
  expectedError: /failed with code timeout/,
  context: async ({context}, provide) => {
    await context.clock.install();
    await provide(context);
  },
});

test.beforeEach(({completeOnboarding}) => completeOnboarding());

test('a toast appears above the bottom buttons, without crossing them', async ({
  page,
  app,
}) => {
  const toastText = await showPausedToast(page, app);

  const toastCenter = await getCenter(toastText);
  const buttonCenter = await getCenter(app.getButton('New message'));
  expect(toastCenter.y).toBeLessThan(buttonCenter.y);
});

test('a press on a toast without an action reaches the row below it', async ({
  page,
  app,
}) => {
  const toastText = await showPausedToast(page, app);
  await page.clock.runFor(ENTRY_DURATION_MS);

  const {x, y} = await getCenter(toastText);
  await page.mouse.click(x, y);
  await page.clock.resume();

  await expect(app.getButton('Back')).toBeVisible();
});
