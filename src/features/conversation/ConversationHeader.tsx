import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {formatAddress} from '../../domain/address/formatAddress';
import {getAddressKind} from '../../domain/address/getAddressKind';
import {hasSingleSender, type Thread} from '../../domain/thread';
import {IconButton} from '../../shared/components/IconButton';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {getThreadName} from '../../shared/format/senderNames';
import {useIsCompact} from '../../shared/hooks/useIsCompact';
import {SenderAvatar} from '../common/SenderAvatar';
import {useServices} from '../common/ServicesContext';
import {useAppNavigation} from '../common/useAppNavigation';
import {useDeviceState} from '../common/useDeviceState';
import {useRunAction} from '../common/useRunAction';
import {ConversationMenu} from './ConversationMenu';

/** Below this width a whole phone number fits beside the call button only without the avatar. */
const MIN_WIDTH_FOR_AVATAR = 360;

export function ConversationHeader({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const {contacts} = useServices();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const {regionCode, hasContactsPermission} = useDeviceState(state => state);
  const {id, displayName, participants} = thread;
  const addressKind = getAddressKind(id);
  const canCall =
    hasSingleSender(thread) && addressKind === 'phone' && !thread.isBlocked;
  const {width} = useWindowDimensions();
  const isCompact = useIsCompact();
  const showsAvatar = !isCompact && (!canCall || width >= MIN_WIDTH_FOR_AVATAR);

  function getSenderDescription(): string | undefined {
    if (participants.length > 0) {
      return t('conversation.subtitle.group', {count: participants.length});
    }
    if (displayName !== null) {
      return formatAddress(id, regionCode);
    }
    // Without the permission, it is unknown whether a number is a contact.
    return addressKind === 'phone' && !hasContactsPermission
      ? undefined
      : t(`conversation.subtitle.${addressKind}`);
  }

  const subtitle = [
    thread.isMuted && t('common.threads.muted'),
    thread.isTrusted && t('conversation.subtitle.trusted'),
    getSenderDescription(),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <ScreenHeader
      title={getThreadName(thread, regionCode)}
      shrinksTitle={
        displayName === null &&
        addressKind === 'phone' &&
        hasSingleSender(thread)
      }
      subtitle={subtitle}
      onBack={() => navigation.goBack()}
      leading={showsAvatar && <SenderAvatar thread={thread} size={40} />}
      actions={
        <>
          {canCall && (
            <IconButton
              icon={Phone}
              label={t('conversation.call')}
              onPress={() =>
                runAction('dialNumber', () => contacts.dialNumber(id))
              }
            />
          )}
          <ConversationMenu thread={thread} />
        </>
      }
    />
  );
}
