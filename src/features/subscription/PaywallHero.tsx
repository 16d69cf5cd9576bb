import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {Hero} from '../../shared/components/Hero';
import {IconButton} from '../../shared/components/IconButton';
import {IconTile} from '../../shared/components/IconTile';
import type {Theme} from '../../shared/theme/theme';
import {spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import {DetailRow} from '../message-detail/DetailRow';
import type {PlanDescription} from './describePlan';
import {PLAN_STYLES} from './planStyles';

interface PaywallHeroProps {
  plan: PlanDescription;
  onClose: () => void;
}

export function PaywallHero({plan, onClose}: PaywallHeroProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Hero style={styles.hero}>
      <View style={styles.heading}>
        <IconTile icon={Sparkles} size={44} />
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
      </View>
      {plan.status !== 'basic' && (
        <View aria-live="polite" style={styles.plan}>
          <DetailRow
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
    heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    titles: {flex: 1},
    close: {
      alignSelf: 'flex-start',
      margin: -spacing.md,
      marginStart: -spacing.lg,
    },
    plan: {
      paddingTop: spacing.sm,
      marginBottom: -spacing.xs,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
