import {
  onRequest,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type {z} from 'zod';
import type {EntitlementDocument} from '../../../src/domain/api/entitlement';
import {
  API_ERROR_STATUSES,
  type ErrorResponse,
} from '../../../src/domain/api/errors';
import type {FunctionName} from '../../../src/domain/api/limits';
import {redactError} from '../../../src/domain/redaction/redactError';
import {assertWithinDailyLimit, recordCall} from '../entitlements/dailyUsage';
import {readAccount} from '../entitlements/readAccount';
import {ApiError} from './ApiError';
import {authenticateRequest} from './authenticateRequest';
import {parseBody} from './parseBody';

interface Call<Body> {
  uid: string;
  body: Body;
  entitlement: EntitlementDocument;
  /** The server's clock, in epoch milliseconds. */
  now: number;
}

interface Endpoint<Body> {
  name: FunctionName;
  requestSchema: z.ZodType<Body>;
  secrets?: HttpsOptions['secrets'];
  handleCall: (call: Call<Body>) => object | Promise<object>;
}

/** Creates an HTTPS function that authenticates, validates and counts each call before handling it. */
export function createEndpoint<Body>(endpoint: Endpoint<Body>) {
  // The ID token authenticates the caller, so Cloud Run's own IAM check is off.
  const options = {
    invoker: 'public',
    timeoutSeconds: 30,
    secrets: endpoint.secrets ?? [],
  };
  return onRequest(options, async (request, response) => {
    try {
      response.json(await handleRequest(endpoint, request));
    } catch (error) {
      if (!(error instanceof ApiError)) {
        logUnexpectedError(endpoint.name, error);
      }
      const {code, message, field} =
        error instanceof ApiError
          ? error
          : new ApiError('internal', 'Internal error');
      const body: ErrorResponse = {error: {code, message, field}};
      response.status(API_ERROR_STATUSES[code]).json(body);
    }
  });
}

async function handleRequest<Body>(
  {name, requestSchema, handleCall}: Endpoint<Body>,
  request: Request,
): Promise<object> {
  if (request.method !== 'POST') {
    throw new ApiError('method_not_allowed', 'Expected POST');
  }
  const uid = await authenticateRequest(request);
  const body = parseBody(request, requestSchema);
  const now = Date.now();
  const {entitlement, usage} = await readAccount(uid);
  assertWithinDailyLimit(usage, name, now);
  await recordCall(uid, usage, name, now);
  return handleCall({uid, body, entitlement, now});
}

/** Leaves out the error's message, which may quote the request. */
function logUnexpectedError(functionName: FunctionName, error: unknown): void {
  logger.error('Unexpected error', {
    functionName,
    errorCode: error instanceof Error && 'code' in error ? error.code : null,
    ...redactError(error),
  });
}
