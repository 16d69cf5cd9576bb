import type {LucideIcon} from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {IconTile} from '../../shared/components/IconTile';
import type {Theme} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';

interface RadioRowProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({
  icon,
  title,
  detail,
  isSelected,
  onSelect,
}: RadioRowProps) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role="radio"
      aria-label={`${title}, ${detail}`}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText variant="subtitle">{title}</AppText>
        <AppText variant="detail" tone="neutral">
          {detail}
        </AppText>
      </View>
      {isSelected ? (
        <CircleCheck size={22} color={colors.primary} />
      ) : (
        <Circle size={22} color={colors.outline} />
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
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.lg,
    },
    texts: {flex: 1},
    pressed: {backgroundColor: colors.pressed},
  });
