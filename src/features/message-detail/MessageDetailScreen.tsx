import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation/routes';
import {Banner} from '../../shared/components/Banner';
import {LoadingState} from '../../shared/components/LoadingState';
import {Sheet} from '../../shared/components/Sheet';
import {useServices} from '../common/ServicesContext';
import {IncomingDetail} from './IncomingDetail';
import {OutgoingDetail} from './OutgoingDetail';

export function MessageDetailScreen({
  navigation,
  route,
}: ScreenProps<'MessageDetail'>) {
  return (
    <Sheet onClose={() => navigation.goBack()}>
      <MessageDetail messageId={route.params.messageId} />
    </Sheet>
  );
}

function MessageDetail({messageId}: {messageId: string}) {
  const {t} = useTranslation();
  const {messages} = useServices();
  const query = useQuery({
    queryKey: ['message', messageId],
    queryFn: () => messages.getMessage(messageId),
  });

  if (query.isPending) {
    return <LoadingState />;
  }
  if (query.isError) {
    return (
      <Banner
        tone="review"
        text={t('common.errorMessage')}
        action={{label: t('common.retry'), onPress: () => void query.refetch()}}
      />
    );
  }
  if (query.data === null) {
    return <Banner tone="neutral" text={t('messageDetail.deleted')} />;
  }
  return query.data.direction === 'in' ? (
    <IncomingDetail message={query.data} />
  ) : (
    <OutgoingDetail message={query.data} />
  );
}
