import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import {BlockedScreen} from '../features/blocked/BlockedScreen';
import {ComposeScreen} from '../features/compose/ComposeScreen';
import {ConversationScreen} from '../features/conversation/ConversationScreen';
import {ArchivedScreen} from '../features/inbox/ArchivedScreen';
import {InboxScreen} from '../features/inbox/InboxScreen';
import {MessageDetailScreen} from '../features/message-detail/MessageDetailScreen';
import {ImportScreen} from '../features/onboarding/ImportScreen';
import {OnboardingScreen} from '../features/onboarding/OnboardingScreen';
import {OtpHubScreen} from '../features/otp-hub/OtpHubScreen';
import {ReportScreen} from '../features/report/ReportScreen';
import {AboutScreen} from '../features/settings/AboutScreen';
import {DeleteDataScreen} from '../features/settings/DeleteDataScreen';
import {NotificationSettingsScreen} from '../features/settings/NotificationSettingsScreen';
import {PrivacyScreen} from '../features/settings/PrivacyScreen';
import {SettingsScreen} from '../features/settings/SettingsScreen';
import {PaywallScreen} from '../features/subscription/PaywallScreen';
import {TrialOfferScreen} from '../features/subscription/TrialOfferScreen';
import {usePurchaseConfirmation} from '../features/subscription/usePurchaseConfirmation';
import {useTrialOffer} from '../features/subscription/useTrialOffer';
import {navigationRef} from './navigationRef';
import type {RootStackParamList} from './routes';
import {useLaunchRequests} from './useLaunchRequests';
import {useNavigationTheme} from './useNavigationTheme';
import {useSetupStep} from './useSetupStep';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const theme = useNavigationTheme();
  const {step, completeSetup} = useSetupStep();
  const [isReady, setIsReady] = useState(false);
  const hasInbox = isReady && step === 'complete';
  useLaunchRequests(hasInbox);
  useTrialOffer(hasInbox);
  usePurchaseConfirmation();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {step === 'onboarding' && (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {step === 'import' && (
          <Stack.Screen name="Import" options={{animation: 'fade'}}>
            {() => <ImportScreen onOpenInbox={completeSetup} />}
          </Stack.Screen>
        )}
        {step === 'complete' && (
          <>
            <Stack.Screen
              name="Inbox"
              component={InboxScreen}
              options={{animation: 'fade'}}
            />
            <Stack.Screen name="Archived" component={ArchivedScreen} />
            <Stack.Screen name="Blocked" component={BlockedScreen} />
            <Stack.Screen
              name="Conversation"
              component={ConversationScreen}
              getId={({params}) => params.threadId}
            />
            <Stack.Screen
              name="Compose"
              component={ComposeScreen}
              getId={({params}) =>
                JSON.stringify([params?.recipient, params?.body])
              }
            />
            <Stack.Screen name="OtpHub" component={OtpHubScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen
              name="NotificationSettings"
              component={NotificationSettingsScreen}
            />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{animation: 'slide_from_bottom'}}
            />
            <Stack.Group
              screenOptions={{
                presentation: 'transparentModal',
                animation: 'none',
              }}>
              <Stack.Screen
                name="MessageDetail"
                component={MessageDetailScreen}
              />
              <Stack.Screen name="TrialOffer" component={TrialOfferScreen} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
