import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation/routes';
import {Banner} from '../../shared/components/Banner';
import {LoadingState} from '../../shared/components/LoadingState';
import {Sheet} from '../../shared/components/Sheet';
import {MessageActions} from '../conversation/MessageActions';
import {IncomingDetail} from './IncomingDetail';
import {OutgoingDetail} from './OutgoingDetail';
import {useMessage} from './useMessage';

export function MessageDetailScreen({route}: ScreenProps<'MessageDetail'>) {
  return (
    <Sheet>
      <MessageDetail messageId={route.params.messageId} />
    </Sheet>
  );
}

function MessageDetail({messageId}: {messageId: string}) {
  const {t} = useTranslation();
  const query = useMessage(messageId);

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
  return (
    <>
      {query.data.direction === 'in' ? (
        <IncomingDetail message={query.data} />
      ) : (
        <OutgoingDetail message={query.data} />
      )}
      <MessageActions message={query.data} />
    </>
  );
}
