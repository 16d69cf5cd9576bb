import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FadeInView} from '../../shared/components/FadeInView';
import {IconButton} from '../../shared/components/IconButton';
import type {Theme} from '../../shared/theme/theme';
import {FLOATING_SHADOW, radii, spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';

export function JumpToNewestButton({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <FadeInView style={styles.button}>
      <IconButton
        icon={ArrowDown}
        tone="primary"
        label={t('conversation.jumpToNewest')}
        onPress={onPress}
      />
    </FadeInView>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      end: spacing.md,
      bottom: spacing.md,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: FLOATING_SHADOW,
    },
  });
