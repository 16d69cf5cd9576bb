import type {Request} from 'firebase-functions/https';
import type {z} from 'zod';
import {MAX_REQUEST_BYTES} from '../../../src/domain/api/limits';
import {ApiError} from './ApiError';

/** Returns the validated JSON body, or throws an `ApiError` that names the first bad field. */
export function parseBody<Body>(
  request: Request,
  schema: z.ZodType<Body>,
): Body {
  // `rawBody` is absent, despite its type, when the request has no body.
  if (
    Buffer.isBuffer(request.rawBody) &&
    request.rawBody.length > MAX_REQUEST_BYTES
  ) {
    throw new ApiError(
      'request_too_large',
      `body: exceeds ${MAX_REQUEST_BYTES} bytes`,
      'body',
    );
  }
  const result = schema.safeParse(request.body);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'body';
  const isTooLarge =
    issue?.code === 'too_big' && ['string', 'array'].includes(issue.origin);
  throw new ApiError(
    isTooLarge ? 'request_too_large' : 'invalid_request',
    `${field}: ${issue?.message ?? 'Invalid input'}`,
    field,
  );
}
