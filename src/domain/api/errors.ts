import {z} from 'zod';

export const API_ERROR_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  not_entitled: 403,
  method_not_allowed: 405,
  trial_already_used: 409,
  request_too_large: 413,
  /** Definite: the receipt is forged, unsigned, malformed or expired. */
  receipt_rejected: 422,
  daily_limit_exceeded: 429,
  internal: 500,
  /** The server has no receipt public key; the receipt itself was not checked. */
  verification_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
    message: z.string(),
    /** The dotted path of the rejected field, or `body`; set on 400 and 413. */
    field: z.string().optional(),
  }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
