import {useTranslation} from 'react-i18next';
import {showToast} from '../../shared/components/showToast';
import {useServices} from '../common/ServicesContext';
import {useRunAction} from '../common/useRunAction';

/** Returns a function that copies a code, and offers the clipboard clear unless it is automatic. */
export function useCopyCode(): (code: string) => void {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const runAction = useRunAction();

  async function scheduleClear(): Promise<void> {
    await clipboard.scheduleClear();
    showToast({text: t('codes.clearScheduled'), tone: 'safe', position: 'top'});
  }

  async function copyCode(code: string): Promise<void> {
    const {isClearScheduled} = await clipboard.copyCode(code);
    if (isClearScheduled) {
      showToast({
        text: t('codes.copiedWithClear'),
        tone: 'safe',
        position: 'top',
      });
      return;
    }
    showToast({
      text: t('codes.copied'),
      tone: 'safe',
      position: 'top',
      action: {
        label: t('codes.offerClear'),
        onPress: () => runAction('scheduleClear', scheduleClear),
      },
    });
  }

  return code => runAction('copyCode', () => copyCode(code));
}
