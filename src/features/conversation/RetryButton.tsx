import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import type {Message} from '../../domain/message';
import {Button} from '../../shared/components/Button';
import {useServices} from '../common/ServicesContext';
import {useExclusiveAction} from '../common/useExclusiveAction';

/** Sends a failed SMS again. Renders nothing for an MMS, which the app cannot send. */
export function RetryButton({message}: {message: Message}) {
  const {t} = useTranslation();
  const {sending} = useServices();
  const {isRunning, run} = useExclusiveAction();
  if (message.isMms) {
    return null;
  }
  return (
    <Button
      variant="text"
      icon={RotateCw}
      label={t('conversation.retry')}
      aria-label={t('conversation.retrySend')}
      isBusy={isRunning}
      onPress={() => run('retrySend', () => sending.retrySend(message))}
    />
  );
}
