import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import type {Thread} from '../../domain/thread';
import {useServices} from '../common/ServicesContext';

/** While the screen is focused, silences the thread's notifications and, in the foreground, marks it read. */
export function useVisibleThread({id, unreadCount, lastMessageId}: Thread) {
  const {lifecycle, notifications, threads, work} = useServices();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    lifecycle.onChange,
    lifecycle.isForeground,
  );

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    notifications.setVisibleThread(id);
    return () => notifications.setVisibleThread(null);
  }, [id, isFocused, notifications]);

  // `lastMessageId` catches a new message that leaves `unreadCount` at its previous value.
  useEffect(() => {
    if (isFocused && isForeground && unreadCount > 0) {
      void work.run('markRead', () => threads.markRead([id]));
    }
  }, [id, isFocused, isForeground, lastMessageId, threads, unreadCount, work]);
}
