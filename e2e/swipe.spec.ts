import {expect, type Locator} from '@playwright/test';
import {test} from './support/fixtures';

const BODY = 'Back in five minutes';
const LONG_DISTANCE = 180;
const SHORT_DISTANCE = 40;

/** Drags `row` horizontally with the mouse. A positive `distance` is to the right. */
async function swipeRow(row: Locator, distance: number): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (box === null) {
    throw new Error('row must be visible');
  }
  const {mouse} = row.page();
  const x = box.x + (box.width - distance) / 2;
  const y = box.y + box.height / 2;
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + distance, y, {steps: Math.abs(distance) / 4});
  await mouse.up();
}

test.beforeEach(async ({panel, completeOnboarding}) => {
  await completeOnboarding();
  await panel.receiveText('+12025550199', BODY);
});

test('a swipe to the right archives the conversation', async ({app}) => {
  await swipeRow(app.getThreadRow(BODY), LONG_DISTANCE);

  await expect(app.getButton('Archived, 1 conversation')).toBeVisible();
  await expect(app.getThreadRow(BODY)).toBeHidden();
});

test('a swipe to the left deletes the conversation', async ({app}) => {
  await swipeRow(app.getThreadRow(BODY), -LONG_DISTANCE);

  await expect(app.getText('Conversation deleted')).toBeVisible();
  await expect(app.getThreadRow(BODY)).toBeHidden();
});

test('a short swipe leaves the conversation in the Inbox', async ({app}) => {
  const row = app.getThreadRow(BODY);
  const restingBox = await row.boundingBox();

  await swipeRow(row, -SHORT_DISTANCE);

  await expect.poll(() => row.boundingBox()).toEqual(restingBox);
});
