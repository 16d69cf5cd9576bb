import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import User from 'lucide-react-native/icons/user';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Message} from '../../domain/message';
import {countSegments} from '../../domain/sms/countSegments';
import {AppText} from '../../shared/components/AppText';
import {IconTile} from '../../shared/components/IconTile';
import {getSenderName} from '../../shared/format/senderNames';
import {formatClockTime, formatDate} from '../../shared/format/time';
import {spacing} from '../../shared/theme/tokens';
import {useDeviceState} from '../common/useDeviceState';
import {
  DELIVERY_ICONS,
  getDeliveryStatus,
} from '../conversation/deliveryStatus';
import {RetryButton} from '../conversation/RetryButton';
import {DetailRow} from './DetailRow';

export function OutgoingDetail({message}: {message: Message}) {
  const {t} = useTranslation();
  const {regionCode, is24HourClock} = useDeviceState(state => state);
  const status = getDeliveryStatus(message);
  const messageType = message.isMms
    ? t('messageDetail.outgoing.mms')
    : t('messageDetail.outgoing.sms', {
        count: Math.max(countSegments(message.body).segmentCount, 1),
      });

  return (
    <>
      <View style={styles.heading}>
        <IconTile
          icon={DELIVERY_ICONS[status]}
          tone={status === 'failed' ? 'suspicious' : 'primary'}
          size={48}
          shape="circle"
        />
        <AppText role="heading" variant="headline" style={styles.status}>
          {t(`conversation.status.${status}`)}
        </AppText>
        {status === 'failed' && <RetryButton message={message} />}
      </View>
      <DetailRow
        icon={User}
        tone="neutral"
        title={t('messageDetail.outgoing.to')}
        detail={getSenderName(message, regionCode)}
      />
      <DetailRow
        icon={Clock}
        tone="neutral"
        title={t('messageDetail.outgoing.time')}
        detail={t('messageDetail.dateAndTime', {
          date: formatDate(message.timestamp),
          time: formatClockTime(message.timestamp, is24HourClock),
        })}
      />
      <DetailRow
        icon={MessageSquare}
        tone="neutral"
        title={t('messageDetail.outgoing.type')}
        detail={messageType}
      />
      <AppText variant="caption" tone="neutral" style={styles.note}>
        {t('messageDetail.outgoing.notChecked')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  status: {flex: 1},
  note: {marginTop: spacing.md},
});
