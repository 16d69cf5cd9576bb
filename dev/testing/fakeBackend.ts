import {
  classifyMessageRequestSchema,
  type ClassifyMessageResponse,
} from '../../src/domain/api/classifyMessage';
import {
  entitlementDocumentSchema,
  TRIAL_DURATION_MS,
  verifyPurchaseRequestSchema,
  type EntitlementDocument,
} from '../../src/domain/api/entitlement';
import {
  API_ERROR_STATUSES,
  type ApiErrorCode,
} from '../../src/domain/api/errors';
import type {FunctionName} from '../../src/domain/api/limits';
import {submitDiagnosticsRequestSchema} from '../../src/domain/api/submitDiagnostics';
import {submitReportRequestSchema} from '../../src/domain/api/submitReport';
import type {
  BackendAdapter,
  BackendRequest,
  BackendResponse,
  Clock,
} from '../../src/native/adapters';
import {signReceipt} from '../backend/signReceipt';

const DEFAULT_VERDICT: ClassifyMessageResponse = {
  category: 'safe',
  riskScore: 5,
  reasons: [],
  reasonEvidence: {},
  riskyLinks: [],
  otpPurpose: 'payment',
  doNotShare: true,
};

export function buildErrorResponse(code: ApiErrorCode): BackendResponse {
  return {
    status: API_ERROR_STATUSES[code],
    body: {error: {code, message: code}},
  };
}

/** Returns null unless the test key signed `token`. */
function readReceipt(token: string) {
  const payload = Buffer.from(token.split('.')[1] ?? '', 'base64url');
  const claims = JSON.parse(payload.toString()) as {jti: string; exp: number};
  const receipt = {receiptId: claims.jti, expiresAt: claims.exp * 1000};
  return signReceipt(receipt) === token ? receipt : null;
}

/** One account on an in-memory server that validates requests with the shared schemas. */
export function createFakeBackend(clock: Clock) {
  const requests: BackendRequest[] = [];
  const forcedResponses = new Map<string, BackendResponse>();
  const heldCalls = new Map<string, Promise<void>>();
  let entitlement = entitlementDocumentSchema.parse({});
  let verdict = DEFAULT_VERDICT;
  let isSignInRefused = false;
  let signInCount = 0;

  const isEntitled = () => (entitlement.expiresAt ?? 0) > clock.now();

  function grantEntitlement(
    changes: Partial<EntitlementDocument>,
  ): BackendResponse {
    entitlement = {...entitlement, ...changes};
    return {status: 200, body: entitlement};
  }

  const handlers: Record<FunctionName, (body: object) => BackendResponse> = {
    classifyMessage(body) {
      classifyMessageRequestSchema.parse(body);
      return isEntitled()
        ? {status: 200, body: verdict}
        : buildErrorResponse('not_entitled');
    },
    startTrial() {
      if (isEntitled()) {
        return {status: 200, body: entitlement};
      }
      return entitlement.trialStartedAt === null
        ? grantEntitlement({
            tier: 'trial',
            trialStartedAt: clock.now(),
            expiresAt: clock.now() + TRIAL_DURATION_MS,
          })
        : buildErrorResponse('trial_already_used');
    },
    verifyPurchase(body) {
      const receipt = readReceipt(
        verifyPurchaseRequestSchema.parse(body).token,
      );
      return receipt && receipt.expiresAt > clock.now()
        ? grantEntitlement({tier: 'pro', ...receipt})
        : buildErrorResponse('receipt_rejected');
    },
    submitReport(body) {
      submitReportRequestSchema.parse(body);
      return {status: 200, body: {}};
    },
    submitDiagnostics(body) {
      submitDiagnosticsRequestSchema.parse(body);
      return {status: 200, body: {}};
    },
  };

  const adapter: BackendAdapter = {
    async signIn() {
      signInCount += 1;
      await heldCalls.get('signIn');
      if (isSignInRefused) {
        throw new Error('The fake backend was told to refuse sign-in');
      }
      return 'test-user';
    },
    getIdToken: async shouldRefresh =>
      shouldRefresh ? 'fresh-token' : 'cached-token',
    async post(request) {
      const {functionName, body} = request;
      requests.push(request);
      await heldCalls.get(functionName);
      return (
        forcedResponses.get(functionName) ??
        handlers[functionName as FunctionName](body)
      );
    },
    async readEntitlement() {
      const document = entitlement;
      await heldCalls.get('readEntitlement');
      return document;
    },
  };

  return {
    adapter,
    getSignInCount: () => signInCount,
    getRequests: (functionName: FunctionName) =>
      requests.filter(request => request.functionName === functionName),
    setEntitlement(changes: Partial<EntitlementDocument>): void {
      grantEntitlement(changes);
    },
    setVerdict(changes: Partial<ClassifyMessageResponse>): void {
      verdict = {...DEFAULT_VERDICT, ...changes};
    },
    setSignInRefused(isRefused: boolean): void {
      isSignInRefused = isRefused;
    },
    /** Answers every call of `functionName` with `response`, until the returned function is called. */
    forceResponse(
      functionName: FunctionName,
      response: BackendResponse,
    ): () => void {
      forcedResponses.set(functionName, response);
      return () => void forcedResponses.delete(functionName);
    },
    /** Delays every call of `operation`, until the returned function is called. */
    holdCalls(
      operation: FunctionName | 'signIn' | 'readEntitlement',
    ): () => void {
      let releaseCalls: () => void;
      heldCalls.set(
        operation,
        new Promise(resolve => {
          releaseCalls = resolve;
        }),
      );
      return () => releaseCalls();
    },
  };
}
