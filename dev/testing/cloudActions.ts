import type {Message} from '../../src/domain/message';
import {SIGN_IN_DELAY_MS} from '../../src/services/startup/createBackendSync';
import {
  createTestApp,
  type TestApp,
  type TestAppOptions,
} from './createTestApp';
import {buildErrorResponse} from './fakeBackend';
import {listMessages} from './queries';

/** A Basic app with a backend, after its sign-in at launch. */
export async function createSignedInApp(
  options: TestAppOptions = {},
): Promise<TestApp> {
  const app = await createTestApp({...options, hasBackend: true});
  await app.advanceTime(SIGN_IN_DELAY_MS);
  return app;
}

/** An app whose trial has just started, with cloud checks on. */
export async function createTrialApp(
  options?: TestAppOptions,
): Promise<TestApp> {
  const app = await createSignedInApp(options);
  await app.services.entitlements.startTrial({cloudEnabled: true});
  await app.waitUntilIdle();
  return app;
}

/** Buys Pro with cloud checks on, and waits for the first verification attempt. */
export async function subscribeYearly(app: TestApp): Promise<void> {
  await app.services.purchases.subscribe({cloudEnabled: true});
  await app.waitUntilIdle();
}

/** An app whose purchase fails to verify until `recoverBackend` is called. */
export async function createProvisionalApp() {
  const app = await createSignedInApp();
  const recoverBackend = app.backend.forceResponse(
    'verifyPurchase',
    buildErrorResponse('internal'),
  );
  await subscribeYearly(app);
  return {app, recoverBackend};
}

export async function getNewestMessage(
  app: TestApp,
  threadId?: string,
): Promise<Message> {
  const message = (await listMessages(app, threadId)).at(-1);
  if (!message) {
    throw new Error(`Thread ${threadId ?? 'of the friend'} has no message`);
  }
  return message;
}
