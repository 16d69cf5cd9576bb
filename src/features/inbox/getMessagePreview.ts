import type {TFunction} from 'i18next';
import type {Message} from '../../domain/message';
import {getSnippet} from '../../domain/text/getSnippet';

/** Returns the one-line text of a row, starting near the first match of `terms`. */
export function getMessagePreview(
  message: Message,
  terms: readonly string[],
  t: TFunction,
): string {
  const text =
    getSnippet(message.body, terms) ||
    t(message.isMms ? 'inbox.row.mediaMessage' : 'inbox.row.emptyMessage');
  return message.direction === 'out' ? t('inbox.row.outgoing', {text}) : text;
}

export function getDraftLabel(draft: string, t: TFunction): string {
  return `${t('inbox.row.draftPrefix')} ${getSnippet(draft, [])}`;
}
