import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LIMITED_FONT_SCALE, spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export const HEADER_HEIGHT = 64;

interface ScreenHeaderProps {
  title: string;
  /** Shrinks a title that is too wide instead of truncating it. A root screen always does. */
  shrinksTitle?: boolean;
  subtitle?: string;
  /** Shows the back button. Without it the header is a root screen's, with a large title. */
  onBack?: () => void;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  shrinksTitle = false,
  subtitle,
  onBack,
  leading,
  actions,
}: ScreenHeaderProps) {
  const {t} = useTranslation();
  return (
    <View style={[styles.header, onBack ? styles.nested : styles.root]}>
      {onBack && (
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={onBack ? 'title' : 'display'}
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          adjustsFontSizeToFit={shrinksTitle || !onBack}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            tone="neutral"
            numberOfLines={1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingVertical: spacing.xs,
  },
  root: {paddingStart: spacing.lg, paddingEnd: spacing.xs},
  nested: {paddingHorizontal: spacing.xs},
  leading: {marginEnd: spacing.md},
  titles: {flex: 1, marginEnd: spacing.sm},
  actions: {flexDirection: 'row', alignItems: 'center'},
});
