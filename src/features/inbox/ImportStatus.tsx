import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {canUseSystemStore} from '../../services/device/createDeviceService';
import {AppText} from '../../shared/components/AppText';
import {Banner} from '../../shared/components/Banner';
import {spacing} from '../../shared/theme/tokens';
import {ImportProgressBar} from '../common/ImportProgressBar';
import {useServices} from '../common/ServicesContext';
import {useDeviceState} from '../common/useDeviceState';
import {useImportProgress} from '../common/useImportProgress';

/** Shows the progress or the failure of an unfinished import. */
export function ImportStatus() {
  const {t} = useTranslation();
  const {sync} = useServices();
  const canImport = useDeviceState(canUseSystemStore);
  const {status, importedCount, totalCount} = useImportProgress(
    progress => progress,
  );

  if (status === 'failed' && canImport) {
    return (
      <Banner
        tone="review"
        text={t('inbox.importFailed')}
        action={{
          label: t('common.retry'),
          onPress: () => void sync.syncMessages(),
        }}
      />
    );
  }
  if (status !== 'running' || totalCount === 0) {
    return null;
  }
  return (
    <View style={styles.strip}>
      <View style={styles.labels}>
        <AppText variant="caption" weight="bold" tone="primary">
          {t('onboarding.import.title')}
        </AppText>
        <AppText variant="caption" tone="neutral" style={styles.count}>
          {t('inbox.importProgress', {importedCount, totalCount})}
        </AppText>
      </View>
      <ImportProgressBar />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {gap: spacing.xs, paddingHorizontal: spacing.xs},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  count: {fontVariant: ['tabular-nums']},
});
