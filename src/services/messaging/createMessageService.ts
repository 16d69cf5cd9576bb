import {millisecondsInDay} from 'date-fns/constants';
import {
  getMessage,
  listCodes,
  listThreadMessages,
} from '../../database/messageRepository';
import type {Cursor} from '../../database/paging';
import {setUserOverride} from '../../database/verdictRepository';
import {isOpenableUrl} from '../../domain/links/isOpenableUrl';
import type {Message} from '../../domain/message';
import type {Category} from '../../domain/verdict';
import type {ServiceContext} from '../serviceContext';

export const CODE_HISTORY_MS = millisecondsInDay;

export function createMessageService({clock, database, links}: ServiceContext) {
  return {
    getMessage: (messageId: string) => getMessage(database, messageId),

    listThreadMessages: (
      threadId: string,
      direction: 'older' | 'newer',
      cursor: Cursor,
    ) => listThreadMessages(database, threadId, direction, cursor),

    /** Lists the codes of the last 24 hours, newest first. */
    listRecentCodes: (cursor: Cursor | null) =>
      listCodes(database, clock.now() - CODE_HISTORY_MS, cursor),

    /** A null `category` undoes the override. */
    setOverride: (message: Message, category: Category | null) =>
      setUserOverride(database, message, category),

    async openUrl(url: string): Promise<void> {
      if (!isOpenableUrl(url)) {
        throw new Error('url must use http, https, tel or mailto');
      }
      await links.openUrl(url);
    },
  };
}
