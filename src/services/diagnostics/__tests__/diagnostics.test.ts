import {createSignedInApp} from '../../../../dev/testing/cloudActions';
import {
  BODIES,
  buildRow,
  DAY_MS,
  OTP_CODE,
} from '../../../../dev/testing/factories';
import {SIGN_IN_DELAY_MS} from '../../startup/createBackendSync';

const getBodies = app =>
  app.backend.getRequests('submitDiagnostics').map(({body}) => body);
const recordCrash = app =>
  app.services.diagnostics.recordCrash(new TypeError(BODIES.otp), true);

async function updateSettings(app, changes) {
  await app.services.settings.update(changes);
  await app.waitUntilIdle();
}

async function relaunchAndSignIn(app) {
  await app.relaunch();
  await app.advanceTime(SIGN_IN_DELAY_MS);
}

test('nothing is sent by default', async () => {
  const app = await createSignedInApp();

  await recordCrash(app);
  await relaunchAndSignIn(app);

  expect(getBodies(app)).toEqual([]);
});

test('usage diagnostics hold the counts', async () => {
  const app = await createSignedInApp({rows: [buildRow({body: BODIES.otp})]});

  await updateSettings(app, {diagnosticsEnabled: true});

  expect(getBodies(app)).toMatchObject([
    {kind: 'usage', tier: 'basic', counts: {messages: 1, otp: 1, safe: 0}},
  ]);
});

test('usage diagnostics are sent at most once a day', async () => {
  const app = await createSignedInApp();
  await updateSettings(app, {diagnosticsEnabled: true});

  await relaunchAndSignIn(app);
  expect(getBodies(app)).toHaveLength(1);
  await app.advanceTime(DAY_MS);
  await relaunchAndSignIn(app);

  expect(getBodies(app)).toHaveLength(2);
});

test('a crash is sent once, at the next launch, without its message', async () => {
  const app = await createSignedInApp();
  await updateSettings(app, {crashReportsEnabled: true});

  await recordCrash(app);
  await relaunchAndSignIn(app);
  await relaunchAndSignIn(app);

  expect(getBodies(app)).toMatchObject([
    {kind: 'crash', errorClass: 'TypeError', isFatal: true},
  ]);
  expect(JSON.stringify(getBodies(app))).not.toContain(OTP_CODE);
});

test('a crash from before the switch was turned on is never sent', async () => {
  const app = await createSignedInApp();
  await recordCrash(app);

  await updateSettings(app, {crashReportsEnabled: true});

  expect(getBodies(app)).toEqual([]);
});

test('turning crash reports off discards the stored ones', async () => {
  const app = await createSignedInApp();
  await updateSettings(app, {crashReportsEnabled: true});
  await recordCrash(app);

  await updateSettings(app, {crashReportsEnabled: false});
  await updateSettings(app, {crashReportsEnabled: true});

  expect(getBodies(app)).toEqual([]);
});

test('turning diagnostics off during a slow sign-in stops the upload', async () => {
  const app = await createSignedInApp();
  const releaseCalls = app.backend.holdCalls('signIn');
  await updateSettings(app, {diagnosticsEnabled: true});

  await updateSettings(app, {diagnosticsEnabled: false});
  releaseCalls();
  await app.waitUntilIdle();

  expect(getBodies(app)).toEqual([]);
});
