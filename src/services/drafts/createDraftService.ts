import {
  listDraftOnlyThreads,
  listDrafts,
  saveDraft,
} from '../../database/draftRepository';
import type {ServiceContext} from '../serviceContext';

/** Drafts are written on every change, because Android may end the process at any time. */
export function createDraftService({clock, database}: ServiceContext) {
  return {
    /** Resolves to an empty string when the thread has no draft. */
    async getDraft(threadId: string): Promise<string> {
      const [draft] = await listDrafts(database, [threadId]);
      return draft?.body ?? '';
    },

    /** A blank `body` removes the draft. Lists show the change after `publishDrafts`. */
    saveDraft: (threadId: string, body: string) =>
      saveDraft(database, {
        threadId,
        body: body.trim() === '' ? '' : body,
        savedAt: clock.now(),
      }),

    publishDrafts: () => database.notifyListeners(),

    listDraftOnlyThreads: () => listDraftOnlyThreads(database),
  };
}
