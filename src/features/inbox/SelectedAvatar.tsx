import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import type {Theme} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {radii} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';

/** Replaces the avatar of a selected row. */
export function SelectedAvatar() {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.circle}>
      <Check size={24} strokeWidth={2.5} color={colors.onPrimary} />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    circle: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  });
