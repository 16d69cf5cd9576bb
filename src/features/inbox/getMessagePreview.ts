import type {TFunction} from 'i18next';
import type {Message} from '../../domain/message';
import {getSnippet} from '../../domain/text/getSnippet';

function getPlaceholderKey({isDownloadPending, isMms}: Message) {
  if (isDownloadPending) {
    return 'pendingMessage';
  }
  return isMms ? 'mediaMessage' : 'emptyMessage';
}

/** Returns the one-line text of a row, starting near the first match of `terms`. */
export function getMessagePreview(
  message: Message,
  terms: readonly string[],
  t: TFunction,
): string {
  const text =
    getSnippet(message.body, terms) ||
    t(`inbox.row.${getPlaceholderKey(message)}`);
  return message.direction === 'out' ? t('inbox.row.outgoing', {text}) : text;
}

export function getDraftLabel(draft: string, t: TFunction): string {
  return `${t('inbox.row.draftPrefix')} ${getSnippet(draft, [])}`;
}
