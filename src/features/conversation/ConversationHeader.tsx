import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {formatAddress} from '../../domain/address/formatAddress';
import {getAddressKind} from '../../domain/address/getAddressKind';
import type {Thread} from '../../domain/thread';
import {ActionMenu} from '../../shared/components/ActionMenu';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {getThreadName} from '../../shared/format/senderNames';
import {SenderAvatar} from '../common/SenderAvatar';
import {useAppNavigation} from '../common/useAppNavigation';
import {useArchiveThreads} from '../common/useArchiveThreads';
import {useDeleteThreads} from '../common/useDeleteThreads';
import {useDeviceState} from '../common/useDeviceState';

export function ConversationHeader({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {regionCode, hasContactsPermission} = useDeviceState(state => state);
  const archiveThreads = useArchiveThreads();
  const {deleteThreads} = useDeleteThreads();
  const goBack = () => navigation.goBack();

  function getSubtitle(): string | undefined {
    const {id, displayName, participants} = thread;
    if (participants.length > 0) {
      return t('conversation.subtitle.group', {count: participants.length});
    }
    if (displayName !== null) {
      return formatAddress(id, regionCode);
    }
    const addressKind = getAddressKind(id);
    // Without the permission, it is unknown whether a number is a contact.
    return addressKind === 'phone' && !hasContactsPermission
      ? undefined
      : t(`conversation.subtitle.${addressKind}`);
  }

  const archiveAction = thread.archived
    ? {
        label: t('conversation.unarchive'),
        icon: ArchiveRestore,
        onPress: () => archiveThreads([thread.id], false),
      }
    : {
        label: t('conversation.archive'),
        icon: Archive,
        onPress: () => archiveThreads([thread.id], true, goBack),
      };
  const deleteAction = {
    label: t('common.delete'),
    icon: Trash,
    isDanger: true,
    onPress: () => deleteThreads([thread.id], goBack),
  };

  return (
    <ScreenHeader
      title={getThreadName(thread, regionCode)}
      subtitle={getSubtitle()}
      onBack={goBack}
      leading={<SenderAvatar thread={thread} size={40} />}
      actions={<ActionMenu actions={[archiveAction, deleteAction]} />}
    />
  );
}
