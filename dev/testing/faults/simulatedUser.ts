import {NEWEST_CURSOR} from '../../../src/database/paging';
import type {MessageSelection} from '../../../src/database/deletionRepository';
import type {Message} from '../../../src/domain/message';
import {UNDO_DURATION_MS} from '../../../src/services/messaging/createDeletionService';
import {getMessageKey} from './model';
import {SCENARIO_ADDRESSES, type UserAction} from './scenario';
import type {Simulation} from './simulation';

interface UndoOffer {
  selection: MessageSelection;
  messages: Message[];
  endTime: number;
}

/** Acts on the current process, one action at a time, and records each intent in the model. */
export function createSimulatedUser({app, clock, model}: Simulation) {
  const {deletion, drafts, messages, sending, threads, work} = app.services;
  let previousAction = Promise.resolve();
  let undoOffer: UndoOffer | null = null;

  async function listMessages(threadIds = SCENARIO_ADDRESSES) {
    const pages = await Promise.all(
      threadIds.map(threadId =>
        messages.listThreadMessages(threadId, 'older', NEWEST_CURSOR),
      ),
    );
    return pages.flatMap(page => page.items);
  }

  async function selectMessages(
    index: number,
    isEligible: (message: Message) => boolean,
  ): Promise<Message[]> {
    const eligible = (await listMessages()).filter(isEligible);
    return eligible.filter((_, other) => other === index % eligible.length);
  }

  async function recordDeletion(
    targets: Message[],
    value: 'deleted' | 'restored',
    operation: () => Promise<void>,
  ): Promise<void> {
    const setIntents = (intent: typeof value | 'uncertain') =>
      targets.forEach(message =>
        model.deletions.set(message.id, {
          key: getMessageKey(message),
          value: intent,
        }),
      );
    setIntents('uncertain');
    await operation();
    setIntents(value);
  }

  async function deleteSelection(selection: MessageSelection): Promise<void> {
    const targets = (await listMessages()).filter(({id}) =>
      selection.messageIds.includes(Number(id)),
    );
    const endTime = clock.getMonotonicTime() + UNDO_DURATION_MS;
    undoOffer = null;
    await recordDeletion(targets, 'deleted', () =>
      deletion.deleteMessages(selection),
    );
    undoOffer = {selection, messages: targets, endTime};
  }

  async function undoDeletion(): Promise<void> {
    const offer = undoOffer;
    undoOffer = null;
    if (offer && clock.getMonotonicTime() <= offer.endTime) {
      await recordDeletion(offer.messages, 'restored', () =>
        deletion.undoDeletion(offer.selection),
      );
    }
  }

  async function sendDraft(address: string): Promise<void> {
    const body = `Reply ${model.sends.size}`;
    const send = {savedAt: clock.now(), isConfirmed: false, retryCount: 0};
    model.sends.set(body, send);
    await drafts.saveDraft(address, body);
    await sending.sendMessage({address, body});
    send.isConfirmed = true;
  }

  async function retrySend(message: Message): Promise<void> {
    const send = model.sends.get(message.body);
    if (send) {
      send.retryCount += 1;
    }
    await sending.retrySend(message);
  }

  async function setOverride(message: Message, value: Message['userOverride']) {
    const key = getMessageKey(message);
    model.overrides.set(message.id, {key, value: 'uncertain'});
    await messages.setOverride(message, value);
    model.overrides.set(message.id, {key, value});
  }

  async function markRead(threadId: string): Promise<void> {
    const shownMessages = await listMessages([threadId]);
    model.openedThreadIds.add(threadId);
    await threads.markRead([threadId]);
    for (const message of shownMessages) {
      model.readKeys.set(message.id, getMessageKey(message));
    }
  }

  async function performAction(action: UserAction): Promise<void> {
    switch (action.type) {
      case 'send':
        app.phone.sender.setNextOutcome(action.outcome);
        return sendDraft(action.address);
      case 'retrySend': {
        const isFailed = (message: Message) => message.status === 'failed';
        const [message] = await selectMessages(action.index, isFailed);
        return message && retrySend(message);
      }
      case 'override': {
        const isIncoming = (message: Message) => message.direction === 'in';
        const [message] = await selectMessages(action.index, isIncoming);
        return message && setOverride(message, action.category);
      }
      case 'deleteMessage': {
        const targets = await selectMessages(action.index, () => true);
        return deleteSelection({
          messageIds: targets.map(message => Number(message.id)),
          threadIds: targets.map(message => message.threadId),
        });
      }
      case 'deleteThread':
        return deleteSelection(
          await deletion.selectThreads([action.address], 'all'),
        );
      case 'undoDeletion':
        return undoDeletion();
      case 'markRead':
        return markRead(action.address);
      case 'archive':
        return threads.setArchived([action.address], true);
    }
  }

  return {
    /** Does not wait, so that background work and phone events overlap with `action`. */
    startAction(action: UserAction): void {
      previousAction = previousAction.then(() =>
        work.run(action.type, () => performAction(action)),
      );
    },
  };
}
