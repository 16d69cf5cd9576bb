import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import type {Theme} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {LIMITED_FONT_SCALE, spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';

const FEATURES = [
  {name: 'copy', isInBasic: true},
  {name: 'localWarnings', isInBasic: true},
  {name: 'cloudChecks', isInBasic: false},
  {name: 'purposes', isInBasic: false},
  {name: 'alerts', isInBasic: false},
] as const;

export function PlanComparison() {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={[styles.row, styles.header]}>
        {(['basic', 'pro'] as const).map(tier => (
          <View key={tier} style={styles.cell}>
            <AppText
              variant="caption"
              weight="bold"
              tone={tier === 'pro' ? 'primary' : 'neutral'}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {t(`subscription.tier.${tier}`)}
            </AppText>
          </View>
        ))}
      </View>
      {FEATURES.map(({name, isInBasic}) => {
        const feature = t(`subscription.feature.${name}`);
        return (
          <View
            key={name}
            accessible
            aria-label={t(
              isInBasic ? 'subscription.inBothPlans' : 'subscription.inProOnly',
              {feature},
            )}
            style={[styles.row, styles.divided]}>
            <AppText variant="bodySmall" style={styles.feature}>
              {feature}
            </AppText>
            <View style={styles.cell}>
              {isInBasic ? (
                <Check size={18} color={tones.safe.color} />
              ) : (
                <Minus size={18} color={tones.neutral.color} />
              )}
            </View>
            <View style={styles.cell}>
              <Check size={18} color={tones.primary.color} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {paddingVertical: spacing.xs},
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: spacing.sm,
    },
    header: {justifyContent: 'flex-end'},
    divided: {borderTopWidth: 1, borderTopColor: colors.border},
    feature: {flex: 1},
    cell: {width: 48, alignItems: 'center'},
  });
