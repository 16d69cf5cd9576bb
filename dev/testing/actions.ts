import type {InboxTab} from '../../src/domain/thread';
import type {IncomingSms} from '../fakes/receiver';
import type {TestApp} from './createTestApp';
import {ADDRESSES, BODIES} from './factories';

/** Delivers a text one second from now, by default a safe one from a friend, and waits for its effects. */
export async function receiveText(
  app: TestApp,
  fields: Partial<IncomingSms> = {},
): Promise<void> {
  await app.advanceTime(1000);
  await app.phone.receiveSms({
    address: ADDRESSES.friend,
    body: BODIES.safe,
    ...fields,
  });
  await app.waitUntilIdle();
}

/** Sends the app to the background and back, which starts a sync, and waits for it. */
export async function resumeApp(app: TestApp): Promise<void> {
  app.phone.setForeground(false);
  app.phone.setForeground(true);
  await app.waitUntilIdle();
}

/** Deletes a thread as a swipe does and returns the selection that Undo takes. */
export async function deleteThread(
  app: TestApp,
  threadId = ADDRESSES.friend,
  tab: InboxTab = 'all',
) {
  const selection = await app.services.deletion.selectThreads([threadId], tab);
  await app.services.deletion.deleteMessages(selection);
  return selection;
}

export async function setOnline(
  app: TestApp,
  isOnline: boolean,
): Promise<void> {
  app.phone.setOnline(isOnline);
  await app.waitUntilIdle();
}

/** Completes Onboarding and resolves as soon as the import has stored its first batch. */
export async function importFirstBatch({services}: TestApp): Promise<void> {
  const firstBatch = new Promise<void>(resolve => {
    services.sync.importStore.subscribe(({importedCount}) => {
      if (importedCount > 0) {
        resolve();
      }
    });
  });
  await services.settings.update({isOnboarded: true});
  await firstBatch;
}

/** Replaces a call that hangs, or during which the process dies. */
export function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}
