import Info from 'lucide-react-native/icons/info';
import Reply from 'lucide-react-native/icons/reply';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {canReplyTo} from '../../domain/address/canReplyTo';
import {Button} from '../../shared/components/Button';
import {Dialog} from '../../shared/components/Dialog';
import {IconText} from '../../shared/components/IconText';
import {useIsCompact} from '../../shared/hooks/useIsCompact';
import {spacing} from '../../shared/theme/tokens';
import {useAppNavigation} from '../common/useAppNavigation';
import {BottomBar} from '../compose/BottomBar';
import {RecipientRow} from '../compose/RecipientRow';
import {useContact} from '../compose/useContact';

/** Offers a reply to one member of a group, since a reply is an SMS with a single recipient. */
export function GroupReplyBar({participants}: {participants: string[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const [isChoosing, setIsChoosing] = useState(false);

  function openCompose(recipient: string): void {
    setIsChoosing(false);
    navigation.navigate('Compose', {recipient});
  }

  return (
    <BottomBar>
      <View style={isCompact ? styles.column : styles.row}>
        <IconText icon={Info} text={t('conversation.group.notice')} />
        <Button
          variant="outlined"
          icon={Reply}
          label={t('conversation.group.reply')}
          onPress={() => setIsChoosing(true)}
        />
      </View>
      <Dialog
        isVisible={isChoosing}
        title={t('conversation.group.title')}
        message={t('conversation.group.message')}
        confirmLabel={t('common.close')}
        cancelLabel={null}
        onConfirm={() => setIsChoosing(false)}
        onCancel={() => setIsChoosing(false)}>
        <View>
          {participants.filter(canReplyTo).map(address => (
            <MemberRow
              key={address}
              address={address}
              onPress={() => openCompose(address)}
            />
          ))}
        </View>
      </Dialog>
    </BottomBar>
  );
}

function MemberRow({address, onPress}: {address: string; onPress: () => void}) {
  const contact = useContact(address);
  return <RecipientRow address={address} contact={contact} onPress={onPress} />;
}

const styles = StyleSheet.create({
  column: {gap: spacing.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
