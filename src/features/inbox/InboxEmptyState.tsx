import {useTranslation} from 'react-i18next';
import type {InboxTab} from '../../domain/thread';
import {canUseSystemStore} from '../../services/device/createDeviceService';
import {EmptyState} from '../../shared/components/EmptyState';
import {LoadingState} from '../../shared/components/LoadingState';
import {useDeviceState} from '../common/useDeviceState';
import {useImportProgress} from '../common/useImportProgress';
import {TAB_ICONS} from './tabIcons';

export function InboxEmptyState({tab}: {tab: InboxTab}) {
  const {t} = useTranslation();
  const deviceState = useDeviceState(state => state);
  const importStatus = useImportProgress(progress => progress.status);

  // Before the import, an empty tab says nothing about the phone's messages.
  if (importStatus !== 'complete' && !canUseSystemStore(deviceState)) {
    return (
      <EmptyState
        icon={TAB_ICONS[tab]}
        tone="neutral"
        title={t('inbox.empty.noAccessTitle')}
        message={t(
          deviceState.isRoleAvailable
            ? 'inbox.empty.noAccess'
            : 'inbox.empty.noTelephony',
        )}
      />
    );
  }
  if (importStatus === 'pending' || importStatus === 'running') {
    return <LoadingState />;
  }
  if (tab === 'suspicious') {
    return (
      <EmptyState
        icon={TAB_ICONS.safe}
        tone="safe"
        title={t('inbox.empty.suspicious.title')}
        message={t('inbox.empty.suspicious.message')}
      />
    );
  }
  return (
    <EmptyState
      icon={TAB_ICONS[tab]}
      tone={tab === 'all' ? 'primary' : tab}
      title={t(`inbox.empty.${tab}.title`)}
      message={t(`inbox.empty.${tab}.message`)}
    />
  );
}
