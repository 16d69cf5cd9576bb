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
  while (!signal.aborted) {
    const messages = await listOutdatedMessages(
      database,
      RULES_VERSION,
      BATCH_SIZE,
    );
    if (messages.length === 0) {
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
  }
}
