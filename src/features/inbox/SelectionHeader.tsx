import {keepPreviousData, useQuery} from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {InboxTab} from '../../domain/thread';
import {ActionMenu} from '../../shared/components/ActionMenu';
import {AppText} from '../../shared/components/AppText';
import {IconButton} from '../../shared/components/IconButton';
import {HEADER_HEIGHT} from '../../shared/components/ScreenHeader';
import {formatCount} from '../../shared/format/count';
import {spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {getToggleActions, type ThreadAction} from '../common/threadActions';
import {useThreadActions} from '../common/useThreadActions';
import {useSelection} from './SelectionContext';

/** Replaces the screen header in selection mode. A completed action ends the mode. */
export function SelectionHeader({tab}: {tab: InboxTab}) {
  const {t} = useTranslation();
  const {threads} = useServices();
  const {selectedIds, clearSelection} = useSelection();
  const {createMenuAction, deletionDialog} = useThreadActions(tab);
  const {data: selectedThreads} = useQuery({
    queryKey: ['selectedThreads', selectedIds],
    queryFn: () => threads.getThreads(selectedIds),
    placeholderData: keepPreviousData,
  });
  const toggles = selectedThreads && getToggleActions(selectedThreads);
  // A draft without a conversation can only be deleted.
  const isDeleteOnly = selectedThreads?.some(
    thread => thread.lastMessageId === null,
  );

  function createActions(actions: (ThreadAction | null)[]) {
    return actions
      .filter(action => action !== null)
      .map(action => createMenuAction(action, selectedIds, clearSelection));
  }

  return (
    <View style={styles.header}>
      <IconButton
        icon={X}
        label={t('inbox.selection.clear')}
        onPress={clearSelection}
      />
      <AppText
        role="heading"
        aria-label={t('inbox.selection.count', {count: selectedIds.length})}
        aria-live="polite"
        variant="title"
        numberOfLines={1}
        style={styles.count}>
        {formatCount(selectedIds.length)}
      </AppText>
      {toggles && (
        <>
          {createActions(
            isDeleteOnly
              ? ['delete']
              : [toggles.pin, toggles.archive, 'delete'],
          ).map(({icon, label, onPress}) => (
            <IconButton
              key={label}
              icon={icon}
              label={label}
              onPress={onPress}
            />
          ))}
          {!isDeleteOnly && (
            <ActionMenu actions={createActions([toggles.read, toggles.mute])} />
          )}
        </>
      )}
      {deletionDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: spacing.xs,
  },
  count: {flex: 1, marginStart: spacing.xs},
});
