import type {LucideIcon} from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {StartupFault} from '../../services/startup/createStartupService';
import {Button} from '../../shared/components/Button';
import {Dialog} from '../../shared/components/Dialog';
import {EmptyState} from '../../shared/components/EmptyState';
import {Screen} from '../../shared/components/Screen';
import {spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';

interface FaultStyle {
  icon: LucideIcon;
  /** The method of the startup service that discards the unusable data. */
  recovery?: 'rebuildDatabase' | 'resetSettings';
}

const FAULT_STYLES: Record<StartupFault, FaultStyle> = {
  diskFull: {icon: HardDrive},
  corrupt: {icon: DatabaseZap, recovery: 'rebuildDatabase'},
  newerVersion: {icon: CircleArrowUp, recovery: 'rebuildDatabase'},
  newerSettings: {icon: CircleArrowUp, recovery: 'resetSettings'},
  unreadableSettings: {icon: TriangleAlert, recovery: 'resetSettings'},
  incompleteWipe: {icon: TriangleAlert},
  unknown: {icon: TriangleAlert},
};

interface FaultScreenProps {
  fault: StartupFault;
  onRetry: () => void;
  /** Given while the app behind this screen is still readable. */
  onDismiss?: () => void;
}

/** Explains `fault` and offers its recovery, which runs only after a confirmation. */
export function FaultScreen({fault, onRetry, onDismiss}: FaultScreenProps) {
  const {t} = useTranslation();
  const {startup} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const {icon, recovery} = FAULT_STYLES[fault];
  // Only corruption never ends by itself, so only there the recovery is the main action.
  const isRecoveryPrimary = fault === 'corrupt';

  const recoveryButton = recovery && (
    <Button
      size="large"
      variant={isRecoveryPrimary ? 'filled' : 'outlined'}
      label={t(`startup.${recovery}.action`)}
      onPress={() => setIsConfirming(true)}
    />
  );

  const footer = (
    <View style={styles.footer}>
      {isRecoveryPrimary && recoveryButton}
      <Button
        size="large"
        variant={isRecoveryPrimary ? 'outlined' : 'filled'}
        label={t('common.retry')}
        onPress={onRetry}
      />
      {!isRecoveryPrimary && recoveryButton}
      {onDismiss && (
        <Button
          variant="text"
          label={t('startup.keepReading')}
          onPress={onDismiss}
        />
      )}
    </View>
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        icon={icon}
        tone="review"
        title={t(`startup.fault.${fault}.title`)}
        message={t(`startup.fault.${fault}.message`)}
      />
      {recovery && (
        <Dialog
          isVisible={isConfirming}
          icon={TriangleAlert}
          tone="suspicious"
          title={t(`startup.${recovery}.title`)}
          message={t(`startup.${recovery}.message`)}
          confirmLabel={t(`startup.${recovery}.confirm`)}
          onConfirm={() => {
            setIsConfirming(false);
            void startup[recovery]();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {gap: spacing.sm, padding: spacing.lg},
});
