import Eye from 'lucide-react-native/icons/eye';
import Inbox from 'lucide-react-native/icons/inbox';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {FeatureRow} from '../../shared/components/FeatureRow';
import {Screen} from '../../shared/components/Screen';
import {useIsCompact} from '../../shared/hooks/useIsCompact';
import {spacing} from '../../shared/theme/tokens';
import {AccessBanner} from '../common/AccessBanner';
import {useServices} from '../common/ServicesContext';
import {useDeviceState} from '../common/useDeviceState';
import {useExclusiveAction} from '../common/useExclusiveAction';
import {LimitationsDialog} from './LimitationsDialog';
import {OnboardingIllustration} from './OnboardingIllustration';

const FEATURES = [
  {name: 'role', icon: Inbox},
  {name: 'privacy', icon: Smartphone},
  {name: 'disclaimer', icon: Eye},
] as const;

export function OnboardingScreen() {
  const {t} = useTranslation();
  const {device, settings} = useServices();
  const {isRunning, run} = useExclusiveAction();
  const isRoleAvailable = useDeviceState(state => state.isRoleAvailable);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isCompact = useIsCompact();

  // A refusal also ends Onboarding: the Inbox then opens read-only and offers the role again.
  async function completeOnboarding() {
    if (isRoleAvailable) {
      await device.becomeDefaultApp();
    }
    await settings.update({isOnboarded: true});
  }

  const footer = (
    <View style={styles.footer}>
      {!isRoleAvailable && <AccessBanner style={styles.banner} />}
      <Button
        size="large"
        label={t(
          isRoleAvailable ? 'onboarding.becomeDefault' : 'onboarding.continue',
        )}
        isBusy={isRunning}
        onPress={() => run('completeOnboarding', completeOnboarding)}
      />
      <Button
        variant="text"
        label={t('onboarding.limitations.open')}
        onPress={() => setIsDialogVisible(true)}
      />
    </View>
  );

  return (
    <Screen isScrollable footer={footer}>
      {!isCompact && (
        <View style={styles.illustration}>
          <OnboardingIllustration />
        </View>
      )}
      <View style={styles.features}>
        <AppText role="heading" variant="display">
          {t('onboarding.title')}
        </AppText>
        {FEATURES.map(({name, icon}) => (
          <FeatureRow
            key={name}
            icon={icon}
            title={t(`onboarding.features.${name}.title`)}
            detail={t(`onboarding.features.${name}.detail`)}
          />
        ))}
      </View>
      <LimitationsDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: {paddingTop: spacing.md, paddingBottom: spacing.sm},
  features: {
    gap: spacing.lg,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  banner: {marginBottom: spacing.sm},
});
