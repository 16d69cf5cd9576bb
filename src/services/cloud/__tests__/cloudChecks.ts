import {receiveText, setOnline} from '../../../../dev/testing/actions';
import {
  createTrialApp,
  getNewestMessage,
} from '../../../../dev/testing/cloudActions';
import {BODIES} from '../../../../dev/testing/factories';
import {buildErrorResponse} from '../../../../dev/testing/fakeBackend';

export const SUSPICIOUS_VERDICT = {category: 'suspicious', riskScore: 90};

export const getCheckRequests = app =>
  app.backend.getRequests('classifyMessage');

export const getCloudState = async app =>
  (await getNewestMessage(app)).cloudState;

export const forceCheckError = (app, code) =>
  app.backend.forceResponse('classifyMessage', buildErrorResponse(code));

/** A trial app that received a text while offline, and still is. */
export async function createAppWithQueuedText() {
  const app = await createTrialApp();
  await setOnline(app, false);
  await receiveText(app);
  return app;
}

/** Receives `body`, and returns a function that lets the cloud verdict arrive. */
export async function receiveWithHeldVerdict(app, body = BODIES.safe) {
  const releaseCalls = app.backend.holdCalls('classifyMessage');
  await receiveText(app, {body});
  return async () => {
    releaseCalls();
    await app.waitUntilIdle();
  };
}
