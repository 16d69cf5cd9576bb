import ImageOff from 'lucide-react-native/icons/image-off';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import Undo from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../shared/components/Dialog';
import {FeatureRow} from '../../shared/components/FeatureRow';

const LIMITATIONS = [
  {name: 'rcs', icon: MessageSquareOff},
  {name: 'pictures', icon: ImageOff},
  {name: 'switchBack', icon: Undo},
] as const;

interface LimitationsDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

export function LimitationsDialog({
  isVisible,
  onClose,
}: LimitationsDialogProps) {
  const {t} = useTranslation();
  return (
    <Dialog
      isVisible={isVisible}
      title={t('onboarding.limitations.title')}
      confirmLabel={t('onboarding.limitations.confirm')}
      cancelLabel={null}
      onConfirm={onClose}
      onCancel={onClose}>
      {LIMITATIONS.map(({name, icon}) => (
        <FeatureRow
          key={name}
          icon={icon}
          title={t(`onboarding.limitations.${name}.title`)}
          detail={t(`onboarding.limitations.${name}.detail`)}
        />
      ))}
    </Dialog>
  );
}
