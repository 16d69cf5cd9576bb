import {createTestApp} from '../../../../dev/testing/createTestApp';
import {BODIES, buildRow} from '../../../../dev/testing/factories';
import {listMessages} from '../../../../dev/testing/queries';

test.each(Object.entries(BODIES))(
  'sorts a message into %s',
  async (category, body) => {
    const app = await createTestApp({rows: [buildRow({body})]});

    expect(await listMessages(app)).toMatchObject([{category}]);
  },
);

test('does not score an outgoing message', async () => {
  const app = await createTestApp({
    rows: [buildRow({body: BODIES.suspicious, box: 'sent'})],
  });

  expect(await listMessages(app)).toMatchObject([
    {category: 'safe', riskScore: 0},
  ]);
});

test('classifies the text of an MMS', async () => {
  const app = await createTestApp({
    rows: [
      buildRow({table: 'mms', body: BODIES.suspicious, attachmentCount: 1}),
    ],
  });

  expect(await listMessages(app)).toMatchObject([
    {category: 'suspicious', isMms: true, attachmentCount: 1},
  ]);
});

test('recomputes a verdict of an earlier rules version', async () => {
  const app = await createTestApp({
    rows: [buildRow({body: BODIES.suspicious})],
  });
  app.sql.inspect(`UPDATE messages SET rules_version = 0, category = 'safe'`);

  await app.relaunch();

  expect(await listMessages(app)).toMatchObject([{category: 'suspicious'}]);
});

test('a recomputed verdict does not replace an override', async () => {
  const app = await createTestApp({
    rows: [buildRow({body: BODIES.suspicious})],
  });
  const [message] = await listMessages(app);
  await app.services.messages.setOverride(message, 'safe');
  app.sql.inspect('UPDATE messages SET rules_version = 0');

  await app.relaunch();

  expect(await listMessages(app)).toMatchObject([
    {displayedCategory: 'safe', categorySource: 'user'},
  ]);
});
