import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';
import {canReplyTo} from '../../domain/address/canReplyTo';
import {hasSingleSender, type Thread} from '../../domain/thread';
import {ActionMenu, type MenuAction} from '../../shared/components/ActionMenu';
import {showToast} from '../../shared/components/showToast';
import {useBlockSender} from '../blocked/useBlockSender';
import {useSetBlocked} from '../blocked/useSetBlocked';
import {useServices} from '../common/ServicesContext';
import {getToggleActions} from '../common/threadActions';
import {useAppNavigation} from '../common/useAppNavigation';
import {useRunAction} from '../common/useRunAction';
import {useThreadActions} from '../common/useThreadActions';
import {useUndoableChange} from '../common/useUndoableChange';

export function ConversationMenu({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const {contacts, threads} = useServices();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const applyChange = useUndoableChange();
  const setBlocked = useSetBlocked();
  const {requestBlock, blockDialog} = useBlockSender();
  const {createMenuAction, deletionDialog} = useThreadActions('all');
  const {id, contactId, isBlocked, isTrusted} = thread;
  const toggles = getToggleActions([thread]);
  const goBack = () => navigation.goBack();

  const contactAction: MenuAction =
    contactId === null
      ? {
          label: t('conversation.addContact'),
          icon: UserPlus,
          onPress: () =>
            runAction('openNewContactForm', () =>
              contacts.openNewContactForm(id),
            ),
        }
      : {
          label: t('conversation.viewContact'),
          icon: User,
          onPress: () =>
            runAction('openContact', () => contacts.openContact(contactId)),
        };
  const trustAction: MenuAction = {
    label: t(isTrusted ? 'conversation.untrust' : 'conversation.trust'),
    icon: isTrusted ? ShieldOff : ShieldCheck,
    onPress: () =>
      applyChange({
        operation: 'setTrusted',
        value: !isTrusted,
        setValue: value => threads.setTrusted(id, value),
        toastText: t(
          isTrusted
            ? 'conversation.untrustedToast'
            : 'conversation.trustedToast',
        ),
      }),
  };
  const blockAction: MenuAction = {
    label: t(isBlocked ? 'blocked.unblock' : 'blocked.block'),
    icon: Ban,
    onPress: () =>
      isBlocked ? setBlocked(thread, false) : requestBlock(thread),
  };
  const inboxActions = [
    // Nothing on this screen shows the pin.
    createMenuAction(toggles.pin, [id], () =>
      showToast({
        position: 'top',
        text: t(
          thread.isPinned
            ? 'conversation.unpinnedToast'
            : 'conversation.pinnedToast',
        ),
      }),
    ),
    createMenuAction(toggles.mute, [id]),
    createMenuAction(
      toggles.archive,
      [id],
      thread.archived ? undefined : goBack,
    ),
  ];

  const isOneSender = hasSingleSender(thread);
  const actions = [
    isOneSender && (contactId !== null || canReplyTo(id))
      ? [contactAction]
      : [],
    isBlocked ? [] : inboxActions,
    isOneSender && !isBlocked ? [trustAction] : [],
    isOneSender ? [blockAction] : [],
    [createMenuAction('delete', [id], goBack)],
  ].flat();

  return (
    <>
      <ActionMenu actions={actions} />
      {blockDialog}
      {deletionDialog}
    </>
  );
}
