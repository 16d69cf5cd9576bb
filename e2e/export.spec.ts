import {expect} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {createSampleInbox} from '../dev/samples/sampleInbox';
import {test} from './support/fixtures';

test('the export downloads as JSON with every message', async ({
  app,
  page,
  completeOnboarding,
}) => {
  await completeOnboarding();
  await app.openPrivacy();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.getButton(/^Export/).click(),
  ]);

  const {messages} = JSON.parse(
    await readFile(await download.path(), 'utf8'),
  ) as {
    messages: {body: string}[];
  };
  const {rows} = createSampleInbox(Date.now());
  expect(messages.map(({body}) => body).sort()).toEqual(
    rows.map(({body}) => body ?? '').sort(),
  );
});
