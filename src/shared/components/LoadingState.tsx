import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {spacing} from '../theme/tokens';
import {AppText} from './AppText';

export function LoadingState({message}: {message?: string}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? t('common.loading')}
      style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      {message ? (
        <AppText variant="bodySmall" tone="neutral" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});
