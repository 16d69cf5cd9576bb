import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
}

export function ErrorState({onRetry, title, message}: ErrorStateProps) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="review"
      title={title ?? t('common.errorTitle')}
      message={message ?? t('common.errorMessage')}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
