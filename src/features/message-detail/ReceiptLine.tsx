import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Message} from '../../domain/message';
import {AppText} from '../../shared/components/AppText';
import {getSenderName} from '../../shared/format/senderNames';
import {formatClockTime, formatDate} from '../../shared/format/time';
import {spacing} from '../../shared/theme/tokens';
import {useDeviceState} from '../common/useDeviceState';

/** Names the sender and the time, which a bubble inside a group does not show. */
export function ReceiptLine({message}: {message: Message}) {
  const {t} = useTranslation();
  const {regionCode, is24HourClock} = useDeviceState(state => state);
  return (
    <AppText
      variant="caption"
      tone="neutral"
      align="center"
      style={styles.line}>
      {t('messageDetail.received', {
        sender: getSenderName(message, regionCode),
        date: formatDate(message.timestamp),
        time: formatClockTime(message.timestamp, is24HourClock),
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({line: {marginTop: spacing.sm}});
