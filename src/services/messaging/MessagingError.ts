type MessagingErrorCode =
  | 'roleRequired'
  | 'roleRequiredToBlock'
  | 'importIncomplete'
  | 'invalidRecipient'
  | 'emptyBody'
  | 'bodyTooLong';

/** A request that was refused before anything was sent or changed. */
export class MessagingError extends Error {
  constructor(readonly code: MessagingErrorCode) {
    super(`Messaging request refused: ${code}`);
    this.name = 'MessagingError';
  }
}
