import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import {
  entitlementDocumentSchema,
  type EntitlementDocument,
} from '../../domain/api/entitlement';
import {errorResponseSchema} from '../../domain/api/errors';
import type {FunctionName} from '../../domain/api/limits';
import type {BackendAdapter, BackendResponse} from '../../native/adapters';
import type {ServiceContext} from '../serviceContext';
import {BackendError} from './BackendError';
import {runWithTimeout} from './runWithTimeout';

export type BackendClient = ReturnType<typeof createBackendClient>;

interface Session {
  status: 'signedOut' | 'signingIn' | 'signedIn' | 'failed';
  userId: string | null;
}

interface FunctionCall<Result> {
  functionName: FunctionName;
  body: object;
  responseSchema: z.ZodType<Result>;
  signal: AbortSignal;
  /** Called after the possibly slow sign-in, just before each upload. False cancels the call. */
  canSend?: () => Promise<boolean>;
}

const errorIdentitySchema = z.object({
  name: z.string(),
  code: z.string().optional(),
});

function parseResponse<Result>(
  {status, body}: BackendResponse,
  schema: z.ZodType<Result>,
): Result {
  const result = schema.safeParse(body);
  if (status === 200 && result.success) {
    return result.data;
  }
  const code = errorResponseSchema.safeParse(body).data?.error.code;
  throw new BackendError(code ?? 'invalid_response', status);
}

/** An HTTP client's error holds the whole request: the text, the sender and the ID token. */
function removeRequestData(error: unknown): Error {
  const identity = errorIdentitySchema.safeParse(error).data;
  return Object.assign(new Error('The backend adapter rejected'), identity);
}

/** Signs in on demand. Every call has a timeout and rejects only with a `BackendError`. */
export function createBackendClient({backend, clock, logger}: ServiceContext) {
  const sessionStore = createStore<Session>(() => ({
    status: 'signedOut',
    userId: null,
  }));

  async function callAdapter<Result>(
    signal: AbortSignal,
    operation: (
      adapter: BackendAdapter,
      signal: AbortSignal,
    ) => Promise<Result>,
  ): Promise<Result> {
    if (backend === null) {
      throw new BackendError('not_configured');
    }
    try {
      return await runWithTimeout(clock, signal, operationSignal =>
        operation(backend, operationSignal),
      );
    } catch (error) {
      if (error instanceof BackendError) {
        throw error;
      }
      logger.logError('reachBackend', removeRequestData(error));
      throw new BackendError('unreachable');
    }
  }

  async function signIn(signal: AbortSignal): Promise<void> {
    if (sessionStore.getState().status !== 'signedIn') {
      sessionStore.setState({status: 'signingIn'});
    }
    try {
      const userId = await callAdapter(signal, adapter => adapter.signIn());
      sessionStore.setState({status: 'signedIn', userId});
    } catch (error) {
      sessionStore.setState({status: 'failed', userId: null});
      throw error;
    }
  }

  async function postRequest(
    {functionName, body, signal, canSend}: FunctionCall<unknown>,
    shouldRefreshToken: boolean,
  ): Promise<BackendResponse> {
    const idToken = await callAdapter(signal, adapter =>
      adapter.getIdToken(shouldRefreshToken),
    );
    if (canSend && !(await canSend())) {
      throw new BackendError('cancelled');
    }
    return callAdapter(signal, (adapter, requestSignal) =>
      adapter.post({functionName, idToken, body, signal: requestSignal}),
    );
  }

  return {
    isConfigured: backend !== null,
    sessionStore,

    /** A 401 is repeated once with a refreshed token. */
    async callFunction<Result>(call: FunctionCall<Result>): Promise<Result> {
      await signIn(call.signal);
      const response = await postRequest(call, false);
      return parseResponse(
        response.status === 401 ? await postRequest(call, true) : response,
        call.responseSchema,
      );
    },

    async readEntitlement(signal: AbortSignal): Promise<EntitlementDocument> {
      await signIn(signal);
      return callAdapter(signal, async adapter =>
        entitlementDocumentSchema.parse(
          (await adapter.readEntitlement()) ?? {},
        ),
      );
    },
  };
}
