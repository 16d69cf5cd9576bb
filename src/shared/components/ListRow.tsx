import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Pressable, StyleSheet, View} from 'react-native';
import type {Theme, Tone} from '../theme/theme';
import {useTheme} from '../theme/ThemeProvider';
import {DISABLED_OPACITY, spacing} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';
import {AppText} from './AppText';
import {IconTile} from './IconTile';
import {ToggleTrack} from './ToggleTrack';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** The tone of the icon tile. */
  tone?: Tone;
  /** Shows the tile and the title in red. */
  isDanger?: boolean;
  /** The current setting, shown at the end of the row. */
  value?: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Makes the whole row a switch. */
  toggle?: {value: boolean; onValueChange: (value: boolean) => void};
  disabled?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  isDanger = false,
  value,
  onPress,
  toggle,
  disabled = false,
}: ListRowProps) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const dangerTone = isDanger ? 'suspicious' : undefined;
  const handlePress = toggle
    ? () => toggle.onValueChange(!toggle.value)
    : onPress;

  const content = (
    <>
      {icon && <IconTile icon={icon} tone={dangerTone ?? tone} />}
      <View style={styles.texts}>
        <AppText variant="subtitle" tone={dangerTone}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" tone="neutral">
            {detail}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="bodySmall" tone="neutral" style={styles.value}>
          {value}
        </AppText>
      ) : null}
    </>
  );

  if (!handlePress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={toggle ? 'switch' : 'button'}
      aria-label={[title, value, detail].filter(Boolean).join(', ')}
      aria-checked={toggle?.value}
      disabled={disabled}
      onPress={() => handlePress()}
      style={({pressed}) => [
        styles.row,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}>
      {content}
      {toggle ? (
        <ToggleTrack value={toggle.value} />
      ) : (
        <ChevronRight size={18} color={colors.textSecondary} />
      )}
    </Pressable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 62,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    texts: {flex: 1},
    value: {maxWidth: '40%'},
    pressed: {backgroundColor: colors.pressed},
    disabled: {opacity: DISABLED_OPACITY},
  });
