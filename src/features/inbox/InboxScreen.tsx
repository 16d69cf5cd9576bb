import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {INBOX_TABS, type InboxTab} from '../../domain/thread';
import {InboxLayout} from './InboxLayout';
import {InboxTabBar} from './InboxTabBar';
import {InboxTabScreen} from './InboxTabScreen';

const Tabs = createBottomTabNavigator<Record<InboxTab, undefined>>();

export function InboxScreen() {
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <InboxTabBar {...props} />}
      layout={({state, children}) => (
        <InboxLayout tab={INBOX_TABS[state.index] ?? 'all'}>
          {children}
        </InboxLayout>
      )}>
      {INBOX_TABS.map(tab => (
        <Tabs.Screen key={tab} name={tab} component={InboxTabScreen} />
      ))}
    </Tabs.Navigator>
  );
}
