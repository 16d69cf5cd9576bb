import Cloud from 'lucide-react-native/icons/cloud';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ScreenProps} from '../../navigation/routes';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Sheet} from '../../shared/components/Sheet';
import {spacing} from '../../shared/theme/tokens';
import {DetailRow} from '../message-detail/DetailRow';

const BENEFITS = [
  {name: 'cloudChecks', icon: Cloud},
  {name: 'purposes', icon: KeyRound},
  {name: 'alerts', icon: Lock},
] as const;

/** Leads to the paywall, where the cloud disclosure is, and starts nothing itself. */
export function TrialOfferScreen({navigation}: ScreenProps<'TrialOffer'>) {
  const {t} = useTranslation();
  return (
    <Sheet>
      <AppText role="heading" variant="headline" style={styles.title}>
        {t('subscription.offer.title')}
      </AppText>
      <AppText variant="bodySmall" tone="neutral">
        {t('subscription.offer.message')}
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map(({name, icon}) => (
          <DetailRow
            key={name}
            icon={icon}
            tone="primary"
            title={t(`subscription.feature.${name}`)}
            detail={t(`subscription.offer.${name}`)}
          />
        ))}
      </View>
      <View style={styles.actions}>
        <AppText variant="caption" tone="neutral" align="center">
          {t('subscription.offer.terms')}
        </AppText>
        <Button
          size="large"
          label={t('subscription.offer.accept')}
          onPress={() => navigation.replace('Paywall')}
        />
        <Button
          variant="text"
          label={t('subscription.offer.decline')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: {marginVertical: spacing.xs},
  benefits: {marginVertical: spacing.lg},
  actions: {gap: spacing.sm},
});
