import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {FeatureRow} from '../../shared/components/FeatureRow';
import {Hero} from '../../shared/components/Hero';
import {IconButton} from '../../shared/components/IconButton';
import {IconTile} from '../../shared/components/IconTile';
import type {Theme} from '../../shared/theme/theme';
import {spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import type {PlanDescription} from './describePlan';
import {PLAN_STYLES} from './planStyles';

/** The icon is left out below this window height and beside a plan status, to leave room for the buttons. */
const MIN_HEIGHT_FOR_ICON = 720;

interface PaywallHeroProps {
  plan: PlanDescription;
  onClose: () => void;
}

export function PaywallHero({plan, onClose}: PaywallHeroProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {height} = useWindowDimensions();
  return (
    <Hero style={styles.hero}>
      {height >= MIN_HEIGHT_FOR_ICON && plan.status === 'basic' && (
        <IconTile icon={Sparkles} size={44} isFilled />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="headline">
          {t('subscription.title')}
        </AppText>
        <AppText variant="bodySmall" tone="neutral">
          {t('subscription.tagline')}
        </AppText>
      </View>
      <View style={styles.close}>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      {plan.status !== 'basic' && (
        <View aria-live="polite" style={styles.plan}>
          <FeatureRow
            {...PLAN_STYLES[plan.status]}
            title={plan.title}
            detail={plan.detail}
          />
        </View>
      )}
    </Hero>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    hero: {gap: spacing.md, padding: spacing.lg},
    titles: {marginEnd: spacing.xxl + spacing.sm},
    close: {position: 'absolute', top: spacing.xs, end: spacing.xs},
    plan: {
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
