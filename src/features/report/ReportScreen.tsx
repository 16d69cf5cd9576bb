import FlagOff from 'lucide-react-native/icons/flag-off';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation/routes';
import {EmptyState} from '../../shared/components/EmptyState';
import {ErrorState} from '../../shared/components/ErrorState';
import {LoadingState} from '../../shared/components/LoadingState';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {useMessage} from '../message-detail/useMessage';
import {ReportForm} from './ReportForm';

export function ReportScreen({navigation, route}: ScreenProps<'Report'>) {
  const {t} = useTranslation();
  const {
    data: message,
    isPending,
    isLoadingError,
    refetch,
  } = useMessage(route.params.messageId);
  const subtitle = message
    ? t('report.subtitle', {
        category: t(`verdict.category.${message.category}`),
      })
    : undefined;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('report.title')}
          subtitle={subtitle}
          onBack={() => navigation.goBack()}
        />
      }>
      {isPending && <LoadingState />}
      {isLoadingError && <ErrorState onRetry={() => void refetch()} />}
      {message === null && (
        <EmptyState
          icon={FlagOff}
          title={t('report.deletedTitle')}
          message={t('messageDetail.deleted')}
        />
      )}
      {message && <ReportForm message={message} />}
    </Screen>
  );
}
