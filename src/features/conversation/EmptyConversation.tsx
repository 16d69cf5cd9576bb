import MessageSquare from 'lucide-react-native/icons/message-square';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../shared/components/EmptyState';

export function EmptyConversation() {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={MessageSquare}
      title={t('conversation.emptyTitle')}
      message={t('conversation.emptyMessage')}
    />
  );
}
