import Archive from 'lucide-react-native/icons/archive';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {formatCount} from '../../shared/format/count';
import type {Theme} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {MIN_TOUCH_TARGET, spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import {useAppNavigation} from '../common/useAppNavigation';
import {useThreadCounts} from '../common/useThreadCounts';

/** Opens the archived list. Renders nothing while that list is empty. */
export function ArchivedLink() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const count = useThreadCounts('archived')?.all ?? 0;
  const name = t('inbox.archived.title');

  if (count === 0) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={t('inbox.tabLabel', {name, count})}
      onPress={() => navigation.navigate('Archived')}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}>
      <View style={styles.icon}>
        <Archive size={20} color={colors.textSecondary} />
      </View>
      <AppText variant="subtitle" tone="neutral" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="label" tone="neutral">
        {formatCount(count)}
      </AppText>
    </Pressable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: MIN_TOUCH_TARGET,
      paddingHorizontal: spacing.lg,
    },
    pressed: {backgroundColor: colors.pressed},
    icon: {width: 48, alignItems: 'center'},
    name: {flex: 1},
  });
