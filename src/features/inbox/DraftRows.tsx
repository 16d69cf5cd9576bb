import {useQuery} from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import type {Thread} from '../../domain/thread';
import {AppText} from '../../shared/components/AppText';
import {IconButton} from '../../shared/components/IconButton';
import {RowWithAction} from '../../shared/components/RowWithAction';
import {getThreadName} from '../../shared/format/senderNames';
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

  function discardDraft(): void {
    applyChange({
      operation: 'discardDraft',
      value: true,
      setValue: setDiscarded,
      toastText: t('inbox.draftDiscarded'),
    });
  }

  return (
    <RowWithAction
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={`${name}, ${getDraftLabel(thread.draft, t)}`}
      aria-checked={isSelecting ? isSelected : undefined}
      onPress={isSelecting ? toggleSelection : openDraft}
      onLongPress={toggleSelection}
      isSelected={isSelected}
      avatar={
        isSelected ? <SelectedAvatar /> : <SenderAvatar thread={thread} />
      }
      action={
        !isSelecting && (
          <IconButton
            icon={Trash}
            tone="neutral"
            label={t('inbox.discardDraft', {name})}
            onPress={discardDraft}
          />
        )
      }>
      <AppText variant="subtitle" align="left" numberOfLines={1}>
        {name}
      </AppText>
      <DraftPreview draft={thread.draft} />
    </RowWithAction>
  );
}
