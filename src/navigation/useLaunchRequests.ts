import {CommonActions, StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../features/common/ServicesContext';
import {useRunAction} from '../features/common/useRunAction';
import type {LaunchRequest} from '../native/NativeTextwardSms';
import {showToast} from '../shared/components/showToast';
import {i18n} from '../shared/i18n/i18n';
import {navigationRef} from './navigationRef';
import type {RootStackParamList} from './routes';

/** Replaces every screen above the Inbox, unless the thread is already open. A screen that holds unsent text may ask first. */
function openConversation(params: RootStackParamList['Conversation']): void {
  const route = navigationRef.getCurrentRoute();
  if (
    route?.name === 'Conversation' &&
    route.params.threadId === params.threadId
  ) {
    navigationRef.setParams(params);
    return;
  }
  const state = navigationRef.getRootState();
  if (state === undefined) {
    throw new Error('openConversation requires a mounted navigator');
  }
  const routes = [...state.routes.slice(0, 1), {name: 'Conversation', params}];
  navigationRef.dispatch({
    ...CommonActions.reset({...state, index: 1, routes}),
    target: state.key,
  });
}

function openCompose({recipients, body}: LaunchRequest): void {
  navigationRef.dispatch(
    StackActions.push('Compose', {
      recipient: recipients[0],
      body: body ?? undefined,
    }),
  );
  if (recipients.length > 1) {
    showToast({text: i18n.t('startup.firstRecipientOnly')});
  }
}

function openLaunchRequest(request: LaunchRequest): void {
  const {threadId, messageId} = request;
  if (threadId === null) {
    openCompose(request);
  } else {
    openConversation({threadId, messageId: messageId ?? undefined});
  }
}

/** Follows notification taps and `sms:` links. While not `isEnabled`, the request stays pending. */
export function useLaunchRequests(isEnabled: boolean): void {
  const {device} = useServices();
  const runAction = useRunAction();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    function consumeRequest() {
      runAction('openLaunchRequest', async () => {
        const request = await device.consumeLaunchRequest();
        if (request) {
          openLaunchRequest(request);
        }
      });
    }
    consumeRequest();
    return device.onLaunchRequest(consumeRequest);
  }, [device, isEnabled, runAction]);
}
