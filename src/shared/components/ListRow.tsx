import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View, type Role} from 'react-native';
import {useIsCompact} from '../hooks/useIsCompact';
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
  /** Makes the whole row an option of a radio group. */
  radio?: {isSelected: boolean; onSelect: () => void};
  disabled?: boolean;
}

interface RowControl {
  role: Role;
  isChecked?: boolean;
  onPress: () => void;
  indicator: ReactElement;
}

/** Returns undefined for a row that only shows information. */
function getControl(
  {onPress, toggle, radio}: Pick<ListRowProps, 'onPress' | 'toggle' | 'radio'>,
  colors: Theme['colors'],
): RowControl | undefined {
  if (toggle) {
    return {
      role: 'switch',
      isChecked: toggle.value,
      onPress: () => toggle.onValueChange(!toggle.value),
      indicator: <ToggleTrack value={toggle.value} />,
    };
  }
  if (radio) {
    return {
      role: 'radio',
      isChecked: radio.isSelected,
      onPress: radio.onSelect,
      indicator: radio.isSelected ? (
        <CircleCheck size={22} color={colors.primary} />
      ) : (
        <Circle size={22} color={colors.outline} />
      ),
    };
  }
  return (
    onPress && {
      role: 'button',
      onPress,
      indicator: <ChevronRight size={18} color={colors.textSecondary} />,
    }
  );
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
  radio,
  disabled = false,
}: ListRowProps) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompact();
  const dangerTone = isDanger ? 'suspicious' : undefined;
  const control = getControl({onPress, toggle, radio}, colors);

  const content = (
    <>
      {icon && !isCompact && <IconTile icon={icon} tone={dangerTone ?? tone} />}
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

  if (!control) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={control.role}
      aria-label={[title, value, detail].filter(Boolean).join(', ')}
      aria-checked={control.isChecked}
      disabled={disabled}
      onPress={() => control.onPress()}
      style={({pressed}) => [
        styles.row,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}>
      {content}
      {control.indicator}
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
