import type {ApiErrorCode} from '../../domain/api/errors';

type BackendErrorCode =
  | ApiErrorCode
  | 'not_configured'
  | 'timeout'
  | 'cancelled'
  | 'unreachable'
  | 'invalid_response';

/** Holds no request data, so it is safe to log. */
export class BackendError extends Error {
  override readonly name = 'BackendError';
  readonly code: BackendErrorCode;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;

  constructor(code: BackendErrorCode, status: number | null = null) {
    super(
      `Backend call failed with code ${code} and status ${status ?? 'none'}`,
    );
    this.code = code;
    this.status = status;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: BackendErrorCode[]
): boolean {
  return error instanceof BackendError && codes.includes(error.code);
}

/** Whether the server refused the account. */
export function isRefusal(error: unknown): boolean {
  return (
    error instanceof BackendError &&
    (error.status === 401 || error.status === 403)
  );
}

/** Whether the server refused the request body, so that a retry cannot succeed. */
export function isInvalidRequest(error: unknown): boolean {
  return hasErrorCode(error, 'invalid_request', 'request_too_large');
}
