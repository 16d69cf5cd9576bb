import {useQuery} from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import type {Thread} from '../../domain/thread';
import {AppText} from '../../shared/components/AppText';
import {IconButton} from '../../shared/components/IconButton';
import {getThreadName} from '../../shared/format/senderNames';
import type {Theme} from '../../shared/theme/theme';
import {spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import {SenderAvatar} from '../common/SenderAvatar';
import {useServices} from '../common/ServicesContext';
import {useAppNavigation} from '../common/useAppNavigation';
import {useDeviceState} from '../common/useDeviceState';
import {useUndoableChange} from '../common/useUndoableChange';
import {DraftPreview} from './DraftPreview';
import {getDraftLabel} from './getMessagePreview';
import {SelectedAvatar} from './SelectedAvatar';
import {useSelection} from './SelectionContext';

/** The drafts to people who have no conversation yet. */
export function DraftRows() {
  const {drafts} = useServices();
  const {data: threads} = useQuery({
    queryKey: ['draftOnlyThreads'],
    queryFn: drafts.listDraftOnlyThreads,
  });
  return threads?.map(thread => <DraftRow key={thread.id} thread={thread} />);
}

function DraftRow({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const {drafts} = useServices();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const applyChange = useUndoableChange();
  const regionCode = useDeviceState(state => state.regionCode);
  const name = getThreadName(thread, regionCode);
  const {selectedIds, toggleThread} = useSelection();
  const isSelecting = selectedIds.length > 0;
  const isSelected = selectedIds.includes(thread.id);
  const toggleSelection = () => toggleThread(thread.id);
  const openDraft = () =>
    navigation.navigate('Compose', {recipient: thread.id});

  async function setDiscarded(isDiscarded: boolean): Promise<void> {
    await drafts.saveDraft(thread.id, isDiscarded ? '' : thread.draft);
    drafts.publishDrafts();
  }

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Pressable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={`${name}, ${getDraftLabel(thread.draft, t)}`}
        aria-checked={isSelecting ? isSelected : undefined}
        onPress={isSelecting ? toggleSelection : openDraft}
        onLongPress={toggleSelection}
        style={({pressed}) => [styles.draft, pressed && styles.pressed]}>
        {isSelected ? <SelectedAvatar /> : <SenderAvatar thread={thread} />}
        <View style={styles.lines}>
          <AppText variant="subtitle" align="left" numberOfLines={1}>
            {name}
          </AppText>
          <View style={styles.line}>
            <DraftPreview draft={thread.draft} />
          </View>
        </View>
      </Pressable>
      {!isSelecting && (
        <IconButton
          icon={Trash}
          tone="neutral"
          label={t('inbox.discardDraft', {name})}
          onPress={() =>
            applyChange({
              operation: 'discardDraft',
              value: true,
              setValue: setDiscarded,
              toastText: t('inbox.draftDiscarded'),
            })
          }
        />
      )}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs},
    draft: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingStart: spacing.lg,
      paddingVertical: spacing.md,
    },
    pressed: {backgroundColor: colors.pressed},
    selected: {backgroundColor: colors.otpContainer},
    lines: {flex: 1, gap: spacing.xs},
    line: {flexDirection: 'row'},
  });
