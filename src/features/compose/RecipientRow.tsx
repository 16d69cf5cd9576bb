import {Pressable, StyleSheet, View} from 'react-native';
import {formatAddress} from '../../domain/address/formatAddress';
import type {Contact} from '../../domain/thread';
import {AppText} from '../../shared/components/AppText';
import {Avatar} from '../../shared/components/Avatar';
import {useIsCompact} from '../../shared/hooks/useIsCompact';
import type {Theme} from '../../shared/theme/theme';
import {radii, spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import {useDeviceState} from '../common/useDeviceState';

interface RecipientProps {
  /** Normalized. */
  address: string;
  contact?: Contact;
  /** Replaces the name or number as the first line. */
  title?: string;
}

/** An avatar with a name and number, for a parent laid out as a row. */
export function RecipientSummary({address, contact, title}: RecipientProps) {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompact();
  const regionCode = useDeviceState(state => state.regionCode);
  const number = formatAddress(address, regionCode);
  return (
    <View style={styles.summary}>
      {!isCompact && (
        <Avatar
          name={contact?.name ?? ''}
          photoUri={contact?.photoUri}
          size={40}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="subtitle" numberOfLines={1}>
          {title ?? contact?.name ?? number}
        </AppText>
        {contact && (
          <AppText variant="detail" tone="neutral" numberOfLines={1}>
            {number}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function RecipientRow({
  onPress,
  ...recipient
}: RecipientProps & {onPress: () => void}) {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}>
      <RecipientSummary {...recipient} />
    </Pressable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      paddingVertical: spacing.sm + 2,
      borderRadius: radii.md,
    },
    pressed: {backgroundColor: colors.pressed},
    summary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    texts: {flex: 1},
  });
