import {
  listOutdatedMessages,
  saveLocalVerdicts,
} from '../../database/verdictRepository';
import {RULES_VERSION} from '../../domain/classifyMessageLocally';
import type {ServiceContext} from '../serviceContext';
import {createLocalClassifier} from './createLocalClassifier';
import {BATCH_SIZE} from './readHeaderBatch';

/** Recomputes the local verdicts that predate the current rules or a change of contacts. */
export async function reclassifyMessages(
  context: ServiceContext,
): Promise<void> {
  const {database, work} = context;
  const signal = work.getSignal();
  let afterId = 0;
  while (!signal.aborted) {
    const messages = await listOutdatedMessages(
      database,
      RULES_VERSION,
      afterId,
      BATCH_SIZE,
    );
    const lastMessage = messages[messages.length - 1];
    if (lastMessage === undefined) {
      return;
    }
    const classifyMessage = await createLocalClassifier(
      context,
      messages.map(message => message.normalizedAddress),
    );
    await saveLocalVerdicts(
      database,
      RULES_VERSION,
      messages.map(message => ({message, verdict: classifyMessage(message)})),
    );
    afterId = lastMessage.id;
  }
}
