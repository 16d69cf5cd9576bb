import {useQuery} from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../shared/components/Button';
import {IconText} from '../../shared/components/IconText';
import {spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {useAppNavigation} from '../common/useAppNavigation';

/** The "Report mistake" button of the detail sheet, or the state of the report already made. */
export function ReportAction({messageId}: {messageId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {reports} = useServices();
  const {data: report} = useQuery({
    queryKey: ['reportStatus', messageId],
    queryFn: () => reports.getReportStatus(messageId),
  });
  const isRetrying = report?.uploadState === 'failed' && report.willRetry;
  const status = isRetrying ? 'retrying' : report?.uploadState;

  return (
    <View style={styles.container}>
      {status && (
        <View style={styles.status}>
          <IconText
            icon={Flag}
            tone={status === 'sent' ? 'safe' : 'neutral'}
            text={t(`report.status.${status}`)}
          />
        </View>
      )}
      {(!status || status === 'failed') && (
        <Button
          variant="text"
          icon={Flag}
          label={t('report.title')}
          onPress={() => navigation.replace('Report', {messageId})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginTop: spacing.xs},
  status: {alignItems: 'center', paddingVertical: spacing.md},
});
