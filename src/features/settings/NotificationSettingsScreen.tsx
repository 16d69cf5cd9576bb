import BellRing from 'lucide-react-native/icons/bell-ring';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../shared/components/Banner';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {useDeviceState} from '../common/useDeviceState';
import {useRunAction} from '../common/useRunAction';
import {useSettings} from '../common/useSettings';
import {useSystemSettingsAction} from '../common/useSystemSettingsAction';
import {SectionNote} from './SectionNote';
import {SettingsPage} from './SettingsPage';

const OPTIONS = [
  {content: 'sender', icon: UserRound},
  {content: 'text', icon: MessageSquareText},
  {content: 'textAndCodes', icon: KeyRound},
] as const;

export function NotificationSettingsScreen() {
  const {t} = useTranslation();
  const {notifications} = useServices();
  const runAction = useRunAction();
  const createSettingsAction = useSystemSettingsAction();
  const selectedContent = useSettings(state => state.notificationContent);
  const canNotify = useDeviceState(state => state.areNotificationsEnabled);

  const settingsAction = createSettingsAction('notifications');

  return (
    <SettingsPage title={t('settings.notifications.title')}>
      {!canNotify && (
        <Banner
          tone="review"
          text={t('settings.notifications.disabled')}
          action={settingsAction}
          style={styles.banner}
        />
      )}
      <SectionLabel>{t('settings.notifications.content')}</SectionLabel>
      <View role="radiogroup" aria-label={t('settings.notifications.content')}>
        <RowGroup>
          {OPTIONS.map(({content, icon}) => (
            <ListRow
              key={content}
              icon={icon}
              title={t(`settings.notifications.${content}.title`)}
              detail={t(`settings.notifications.${content}.detail`)}
              radio={{
                isSelected: content === selectedContent,
                onSelect: () =>
                  runAction('setNotificationContent', () =>
                    notifications.setContent(content),
                  ),
              }}
            />
          ))}
        </RowGroup>
      </View>
      <SectionNote>{t('settings.notifications.note')}</SectionNote>

      <SectionLabel>{t('settings.notifications.system')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon={BellRing}
          title={t('settings.notifications.systemSettings')}
          detail={t('settings.notifications.systemSettingsDetail')}
          onPress={settingsAction.onPress}
        />
      </RowGroup>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({banner: {marginTop: spacing.sm}});
