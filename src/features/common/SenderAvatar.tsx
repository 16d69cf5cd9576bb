import type {LucideIcon} from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import {getAddressKind} from '../../domain/address/getAddressKind';
import type {Thread} from '../../domain/thread';
import type {Category} from '../../domain/verdict';
import {Avatar} from '../../shared/components/Avatar';

interface SenderAvatarProps {
  thread: Thread;
  /** Defaults to the category of the newest received text. A warning colours a sender who is not a contact. */
  category?: Category;
  size?: number;
}

function getSenderIcon(address: string, category?: Category): LucideIcon {
  if (category === 'suspicious') {
    return TriangleAlert;
  }
  const addressKind = getAddressKind(address);
  return addressKind === 'senderId' || addressKind === 'shortCode'
    ? Building
    : User;
}

export function SenderAvatar({
  thread,
  category = thread.lastIncomingCategory ?? undefined,
  size,
}: SenderAvatarProps) {
  const {id, displayName, photoUri, participants} = thread;
  if (participants.length > 0) {
    return <Avatar name={id} icon={Users} size={size} />;
  }
  if (displayName !== null) {
    return <Avatar name={displayName} photoUri={photoUri} size={size} />;
  }
  return (
    <Avatar
      name={id}
      icon={getSenderIcon(id, category)}
      tone={
        category === 'suspicious' || category === 'review'
          ? category
          : undefined
      }
      size={size}
    />
  );
}
