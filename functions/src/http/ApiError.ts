import type {ApiErrorCode} from '../../../src/domain/api/errors';

/** A refusal that is returned to the caller. `message` must not quote the request. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}
