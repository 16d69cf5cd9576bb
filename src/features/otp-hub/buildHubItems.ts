import {CODE_HISTORY_MS} from '../../services/messaging/createMessageService';
import {isCodeActive, type CodeMessage} from './codeMessage';

type Section = 'active' | 'expired';

export type HubItem =
  | {type: 'heading'; key: Section}
  | {type: 'code'; key: string; message: CodeMessage};

function buildSection(section: Section, messages: CodeMessage[]): HubItem[] {
  const codeItems = messages.map((message): HubItem => ({
    type: 'code',
    key: message.id,
    message,
  }));
  return codeItems.length === 0
    ? []
    : [{type: 'heading', key: section}, ...codeItems];
}

/** Lists active codes, then expired ones. Drops codes that left the history window after the query ran. */
export function buildHubItems(messages: CodeMessage[], now: number): HubItem[] {
  const recent = messages.filter(
    message => message.timestamp >= now - CODE_HISTORY_MS,
  );
  const active = recent.filter(message => isCodeActive(message, now));
  const expired = recent.filter(message => !isCodeActive(message, now));
  return [
    ...buildSection('active', active),
    ...buildSection('expired', expired),
  ];
}
