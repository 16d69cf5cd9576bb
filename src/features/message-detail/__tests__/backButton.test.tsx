import {screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {buildRow} from '../../../../dev/testing/factories';
import {performAction, pressButton} from '../../../../dev/testing/renderApp';
import {navigationRef} from '../../../navigation/navigationRef';
import {openConversation} from '../../conversation/__tests__/openConversation';

function pressBack(): Promise<void> {
  return performAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('a second press while the sheet is closing leaves the conversation', async () => {
  await openConversation({rows: [buildRow()]});
  await pressButton(/Show details$/);
  await screen.findByText('Checked on this phone');

  await pressBack();
  await pressBack();

  expect(navigationRef.getCurrentRoute()?.name).toBe('all');
});
