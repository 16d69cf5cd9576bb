import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import type {Message} from '../../domain/message';
import {AppText} from '../../shared/components/AppText';
import {CategoryChip} from '../../shared/components/CategoryChip';
import {IconText} from '../../shared/components/IconText';
import {formatClockTime} from '../../shared/format/time';
import {spacing} from '../../shared/theme/tokens';
import {useDeviceState} from '../common/useDeviceState';
import {DELIVERY_ICONS, getDeliveryStatus} from './deliveryStatus';
import {RetryButton} from './RetryButton';

interface MessageFooterProps {
  message: Message;
  onOpenDetail: () => void;
}

/** The time with the category chip or, for an outgoing message, the delivery status. With two SIMs it names the SIM. */
export function MessageFooter({message, onOpenDetail}: MessageFooterProps) {
  const {t} = useTranslation();
  const isIncoming = message.direction === 'in';
  const status = getDeliveryStatus(message);
  const isFailed = status === 'failed';
  const is24HourClock = useDeviceState(state => state.is24HourClock);
  const sim = useDeviceState(({sims}) =>
    sims.length > 1
      ? sims.find(
          ({subscriptionId}) => subscriptionId === message.subscriptionId,
        )
      : undefined,
  );
  const time = [
    formatClockTime(message.timestamp, is24HourClock),
    sim && t('common.sim', {slotNumber: sim.slotIndex + 1}),
  ]
    .filter(Boolean)
    .join(' · ');
  const summary = isIncoming
    ? t(`verdict.category.${message.displayedCategory}`)
    : t(`conversation.status.${status}`);

  return (
    <View style={[styles.footer, !isIncoming && styles.outgoing]}>
      <Pressable
        role="button"
        aria-label={t('conversation.showDetailsOf', {summary, time})}
        hitSlop={spacing.sm}
        onPress={onOpenDetail}
        style={({pressed}) => [styles.summary, pressed && styles.pressed]}>
        {isIncoming ? (
          <CategoryChip category={message.displayedCategory} />
        ) : (
          <IconText
            icon={DELIVERY_ICONS[status]}
            text={summary}
            variant="caption"
            tone={isFailed ? 'suspicious' : 'neutral'}
            weight={isFailed ? 'bold' : 'regular'}
          />
        )}
        <AppText variant="caption" tone="neutral">
          {time}
        </AppText>
      </Pressable>
      {isFailed && <RetryButton key={message.id} message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
  },
  outgoing: {justifyContent: 'flex-end'},
  summary: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 32,
    padding: spacing.xs,
  },
  pressed: {opacity: 0.7},
});
