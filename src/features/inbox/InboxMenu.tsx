import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {useTranslation} from 'react-i18next';
import type {InboxTab} from '../../domain/thread';
import {ActionMenu} from '../../shared/components/ActionMenu';
import {showToast} from '../../shared/components/showToast';
import {useServices} from '../common/ServicesContext';
import {useAppNavigation} from '../common/useAppNavigation';
import {useRunAction} from '../common/useRunAction';

export function InboxMenu({tab}: {tab: InboxTab}) {
  const {t} = useTranslation();
  const {threads} = useServices();
  const navigation = useAppNavigation();
  const runAction = useRunAction();

  async function markAllRead(): Promise<void> {
    const count = await threads.markAllRead(tab);
    showToast({text: t('inbox.markedRead', {count})});
  }

  return (
    <ActionMenu
      actions={[
        {
          label: t('inbox.markAllRead'),
          icon: CheckCheck,
          onPress: () => runAction('markAllRead', markAllRead),
        },
        {
          label: t('inbox.archived.title'),
          icon: Archive,
          onPress: () => navigation.navigate('Archived'),
        },
        {
          label: t('blocked.title'),
          icon: Ban,
          onPress: () => navigation.navigate('Blocked'),
        },
      ]}
    />
  );
}
