import {
  createSignedInApp,
  createTrialApp,
} from '../../../../dev/testing/cloudActions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {buildRows, DAY_MS} from '../../../../dev/testing/factories';

describe('the trial offer', () => {
  const rows = buildRows(20);

  test.each([
    [19, false],
    [20, true],
  ])('with %i sorted messages, isDue is %p', async (rowCount, isDue) => {
    const app = await createSignedInApp({rows: buildRows(rowCount)});

    expect(await app.services.trialOffer.isDue()).toBe(isDue);
  });

  test('waits 7 days, across relaunches', async () => {
    const app = await createSignedInApp({rows});
    await app.services.trialOffer.recordOffer();
    await app.relaunch();

    await app.advanceTime(7 * DAY_MS - 1);
    expect(await app.services.trialOffer.isDue()).toBe(false);
    await app.advanceTime(1);

    expect(await app.services.trialOffer.isDue()).toBe(true);
  });

  test('is made at most 3 times', async () => {
    const app = await createSignedInApp({rows});

    for (let offerCount = 0; offerCount < 3; offerCount += 1) {
      expect(await app.services.trialOffer.isDue()).toBe(true);
      await app.services.trialOffer.recordOffer();
      await app.advanceTime(7 * DAY_MS);
    }

    expect(await app.services.trialOffer.isDue()).toBe(false);
  });

  test('is not made after the trial was used', async () => {
    const app = await createTrialApp({rows});

    await app.advanceTime(15 * DAY_MS);

    expect(await app.services.trialOffer.isDue()).toBe(false);
  });

  test('is not made without a backend', async () => {
    const app = await createTestApp({rows});

    expect(await app.services.trialOffer.isDue()).toBe(false);
  });
});
