import {screen} from '@testing-library/react-native';
import {ADDRESSES, BODIES, buildRow} from '../../../../dev/testing/factories';
import {listMessages} from '../../../../dev/testing/queries';
import {
  navigateTo,
  performAction,
  renderApp,
} from '../../../../dev/testing/renderApp';

test('a review text of a trusted sender names the trust and shows no confidence', async () => {
  const app = await renderApp({rows: [buildRow({body: BODIES.review})]});
  await performAction(() =>
    app.services.threads.setTrusted(ADDRESSES.friend, true),
  );
  const [message] = await listMessages(app);

  await navigateTo('MessageDetail', {messageId: message.id});

  expect(await screen.findByText('You trust this sender')).toBeOnTheScreen();
  expect(screen.queryByText('confidence')).toBeNull();
});
