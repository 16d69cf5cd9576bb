import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';
import type {Thread} from '../../domain/thread';
import {Banner} from '../../shared/components/Banner';
import {BottomBar} from '../compose/BottomBar';
import {useSetBlocked} from './useSetBlocked';

/** Replaces the compose bar in a blocked conversation. */
export function BlockedBar({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const setBlocked = useSetBlocked();
  return (
    <BottomBar>
      <Banner
        icon={Ban}
        tone="suspicious"
        text={t('blocked.notice')}
        action={{
          label: t('blocked.unblock'),
          onPress: () => setBlocked(thread, false),
        }}
      />
    </BottomBar>
  );
}
