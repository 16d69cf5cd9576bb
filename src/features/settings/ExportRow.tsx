import {useQuery} from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {Dialog} from '../../shared/components/Dialog';
import {ListRow} from '../../shared/components/ListRow';
import {ProgressBar} from '../../shared/components/ProgressBar';
import {spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {useExport} from './useExport';

export function ExportRow() {
  const {t} = useTranslation();
  const {exports} = useServices();
  const {state, startExport, cancelExport} = useExport();
  const {data: count} = useQuery({
    queryKey: ['messageCount'],
    queryFn: exports.countMessages,
  });

  return (
    <>
      <ListRow
        icon={Download}
        title={t('privacy.export.title')}
        detail={
          count === undefined
            ? t('privacy.export.detailWithoutCount')
            : t('privacy.export.detail', {count})
        }
        onPress={startExport}
      />
      {state.status === 'running' && (
        <Dialog
          isVisible
          icon={Download}
          title={t('privacy.export.runningTitle')}
          message={t('privacy.export.runningMessage')}
          confirmLabel={t('common.cancel')}
          cancelLabel={null}
          onConfirm={cancelExport}
          onCancel={cancelExport}>
          <ProgressBar
            label={t('privacy.export.runningTitle')}
            progress={
              state.progress.exportedCount /
              Math.max(state.progress.totalCount, 1)
            }
            style={styles.progressBar}
          />
          <AppText variant="label" tone="primary" style={styles.count}>
            {t('privacy.export.progress', {...state.progress})}
          </AppText>
        </Dialog>
      )}
      {state.status === 'failed' && (
        <Dialog
          isVisible
          icon={TriangleAlert}
          title={t('privacy.export.failedTitle')}
          message={t(
            state.isDiskFull ? 'common.diskFull' : 'privacy.export.failed',
          )}
          confirmLabel={t('common.retry')}
          onConfirm={startExport}
          onCancel={cancelExport}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progressBar: {height: 8, marginTop: spacing.sm},
  count: {fontVariant: ['tabular-nums']},
});
