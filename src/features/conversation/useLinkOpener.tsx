import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Link} from '../../domain/links/link';
import {isWarned, type Message} from '../../domain/message';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {Dialog} from '../../shared/components/Dialog';
import {useServices} from '../common/ServicesContext';
import {useRunAction} from '../common/useRunAction';

export type LinkHandler = (link: Link, message: Message) => void;

/** `openLink` confirms the link of a warned message through `linkDialog`, which the caller must render. */
export function useLinkOpener() {
  const {t} = useTranslation();
  const {messages} = useServices();
  const runAction = useRunAction();
  const [pendingLink, setPendingLink] = useState<Link | null>(null);

  const openUrl = useCallback(
    (url: string) => runAction('openUrl', () => messages.openUrl(url)),
    [messages, runAction],
  );
  const openLink = useCallback<LinkHandler>(
    (link, message) => {
      if (isWarned(message)) {
        setPendingLink(link);
      } else {
        openUrl(link.url);
      }
    },
    [openUrl],
  );

  const linkDialog = pendingLink && (
    <Dialog
      isVisible
      icon={ShieldAlert}
      tone="suspicious"
      title={t('conversation.link.title')}
      message={t(`conversation.link.${pendingLink.kind}`)}
      confirmLabel={t('conversation.link.confirm')}
      onCancel={() => setPendingLink(null)}
      onConfirm={() => {
        setPendingLink(null);
        openUrl(pendingLink.url);
      }}>
      <Card tone="suspicious">
        <AppText variant="title" align="center">
          {pendingLink.host}
        </AppText>
      </Card>
      <AppText variant="bodySmall" tone="neutral">
        {t('conversation.link.advice')}
      </AppText>
    </Dialog>
  );

  return {openLink, linkDialog};
}
