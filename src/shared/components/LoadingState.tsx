import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {FadeInView} from './FadeInView';

/** Most queries answer sooner, and then no spinner flashes. */
const SPINNER_DELAY_MS = 200;

export function LoadingState({message}: {message?: string}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? t('common.loading')}
      style={styles.container}>
      <FadeInView delayMs={SPINNER_DELAY_MS} style={styles.content}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        {message ? (
          <AppText variant="bodySmall" tone="neutral" align="center">
            {message}
          </AppText>
        ) : null}
      </FadeInView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', padding: spacing.xxl},
  content: {alignItems: 'center', gap: spacing.lg},
});
