import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../shared/components/Dialog';
import {useAppNavigation} from '../common/useAppNavigation';

/** Asks before the screen closes with text that is not saved as a draft. */
export function DiscardGuard({
  hasUnsavedText,
  title,
}: {
  hasUnsavedText: boolean;
  title?: string;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedText, ({data}) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <Dialog
      isVisible
      icon={Trash}
      tone="suspicious"
      title={title ?? t('compose.discard.title')}
      message={t('compose.discard.message')}
      confirmLabel={t('compose.discard.confirm')}
      cancelLabel={t('compose.discard.cancel')}
      onCancel={() => setBlockedAction(undefined)}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
