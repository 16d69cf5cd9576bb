import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {hasProFeatures} from '../../domain/entitlement/entitlement';
import type {ScreenProps} from '../../navigation/routes';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';
import {Screen} from '../../shared/components/Screen';
import {showToast} from '../../shared/components/showToast';
import {spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {useIsOnline} from '../common/useIsOnline';
import {useUpdateSettings} from '../settings/useUpdateSettings';
import {describePlan} from './describePlan';
import {PaywallHero} from './PaywallHero';
import {PaywallNotice} from './PaywallNotice';
import {PlanComparison} from './PlanComparison';
import {useEntitlement} from './useEntitlement';
import {usePaywallActions, type PaywallAction} from './usePaywallActions';

export function PaywallScreen({navigation}: ScreenProps<'Paywall'>) {
  const {t} = useTranslation();
  const {backend, entitlements, purchases, work} = useServices();
  const updateSettings = useUpdateSettings();
  const isOnline = useIsOnline();
  const {entitlement, now, tier, isCloudOn} = useEntitlement();
  const [hasCloudConsent, setHasCloudConsent] = useState(true);
  const isPaid = hasProFeatures(tier);
  const cloudEnabled = isPaid ? isCloudOn : hasCloudConsent;
  const {offer, runningAction, notice, runAction} = usePaywallActions({
    cloudEnabled,
    onTrialStart: () =>
      showToast({tone: 'safe', text: t('subscription.trialStarted')}),
  });
  const plan = describePlan(entitlement, now);
  const scrollRef = useRef<ScrollView>(null);
  const canStartTrial = tier === 'basic';
  const canSubscribe = tier !== 'pro' && entitlement.pendingPurchase === null;

  useEffect(() => {
    if (isOnline) {
      entitlements.startRefresh();
    }
  }, [entitlements, isOnline]);

  useEffect(
    () => () => work.start('dismissRejection', purchases.dismissRejection),
    [purchases, work],
  );

  // On a small screen the buttons are out of view of the status that they change.
  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0});
  }, [plan.status]);

  function setCloudEnabled(value: boolean): void {
    setHasCloudConsent(value);
    if (isPaid) {
      updateSettings({cloudEnabled: value});
    }
  }

  function getActionProps(action: PaywallAction) {
    const isBusy = runningAction === action;
    const isWaiting = runningAction !== null && !isBusy;
    return {
      isBusy,
      disabled: !backend.isConfigured || !isOnline || isWaiting,
      onPress: () => void runAction(action),
    };
  }

  const closeProps = {
    label: t(isPaid ? 'subscription.done' : 'subscription.continueBasic'),
    onPress: () => navigation.goBack(),
  };
  const terms = [
    canStartTrial && t('subscription.trialTerms'),
    offer?.renewalTerms,
  ].filter(Boolean);

  // The buttons scroll with the content, so they are never reached without passing the disclosure.
  return (
    <Screen>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <PaywallHero plan={plan} onClose={() => navigation.goBack()} />
        <PlanComparison />
        {backend.isConfigured && (
          <RowGroup>
            <ListRow
              title={t('subscription.cloudChecks')}
              detail={t('subscription.cloudDisclosure')}
              disabled={runningAction !== null}
              toggle={{value: cloudEnabled, onValueChange: setCloudEnabled}}
            />
          </RowGroup>
        )}
        <View style={styles.actions}>
          <PaywallNotice isOnline={isOnline} actionNotice={notice} />
          {terms.length > 0 && (
            <AppText variant="caption" tone="neutral" align="center">
              {terms.join(' ')}
            </AppText>
          )}
          {canStartTrial && (
            <Button
              size="large"
              label={t('subscription.startTrial')}
              {...getActionProps('startTrial')}
            />
          )}
          {canSubscribe && (
            <Button
              size="large"
              variant={canStartTrial ? 'outlined' : 'filled'}
              label={
                offer
                  ? t('subscription.subscribeWithPrice', {price: offer.price})
                  : t('subscription.subscribe')
              }
              {...getActionProps('subscribe')}
            />
          )}
          {tier === 'pro' && <Button size="large" {...closeProps} />}
          <View style={styles.links}>
            <Button
              variant="text"
              label={t('subscription.restore')}
              {...getActionProps('restore')}
            />
            {tier !== 'pro' && <Button variant="text" {...closeProps} />}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  actions: {gap: spacing.sm, marginTop: 'auto'},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
