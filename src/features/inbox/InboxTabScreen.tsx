import {StyleSheet, View} from 'react-native';
import type {InboxTab} from '../../domain/thread';
import {canUseSystemStore} from '../../services/device/createDeviceService';
import {useDeviceState} from '../common/useDeviceState';
import {LatestCodeCard} from '../otp-hub/LatestCodeCard';
import {ArchivedLink} from './ArchivedLink';
import {COMPOSE_BUTTON_CLEARANCE, ComposeButton} from './ComposeButton';
import {DraftRows} from './DraftRows';
import {InboxEmptyState} from './InboxEmptyState';
import {PermissionNotice} from './PermissionNotice';
import {useSelection} from './SelectionContext';
import {ThreadList} from './ThreadList';

export function InboxTabScreen({route}: {route: {name: InboxTab}}) {
  const tab = route.name;
  const {selectedIds} = useSelection();
  const canSend = useDeviceState(canUseSystemStore);
  const header = (
    <>
      {tab === 'all' && <PermissionNotice />}
      {(tab === 'all' || tab === 'otp') && <LatestCodeCard />}
      {tab === 'all' && <ArchivedLink />}
      {tab === 'all' && <DraftRows />}
    </>
  );
  return (
    <View style={styles.screen}>
      <ThreadList
        folder="inbox"
        tab={tab}
        header={header}
        emptyState={<InboxEmptyState tab={tab} />}
        bottomPadding={COMPOSE_BUTTON_CLEARANCE}
      />
      {canSend && selectedIds.length === 0 && <ComposeButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
