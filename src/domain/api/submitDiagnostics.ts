import {z} from 'zod';
import {TIERS} from '../entitlement/entitlement';
import {MAX_STACK_FRAME_COUNT} from './limits';

// No field here accepts free text, so a diagnostic cannot carry a message.

const USAGE_COUNTERS = [
  'messages',
  'otp',
  'suspicious',
  'review',
  'safe',
  'overrides',
  'cloudQueued',
  'cloudDone',
  'cloudFailed',
] as const;

export const errorClassSchema = z.enum([
  'Error',
  'AggregateError',
  'AxiosError',
  'FirebaseError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
  'ZodError',
  'other',
]);

const appVersionSchema = z.string().regex(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
const countSchema = z.int().nonnegative();

const usageSchema = z.object({
  kind: z.literal('usage'),
  appVersion: appVersionSchema,
  tier: z.enum(TIERS),
  counts: z.partialRecord(z.enum(USAGE_COUNTERS), countSchema),
});

const crashSchema = z.object({
  kind: z.literal('crash'),
  appVersion: appVersionSchema,
  isFatal: z.boolean(),
  errorClass: errorClassSchema,
  /** Positions in the bundle; the source map of `appVersion` resolves them. */
  frames: z
    .array(z.object({line: countSchema, column: countSchema}))
    .max(MAX_STACK_FRAME_COUNT),
});

export const submitDiagnosticsRequestSchema = z.discriminatedUnion('kind', [
  usageSchema,
  crashSchema,
]);

export type CrashDiagnostics = z.infer<typeof crashSchema>;
export type SubmitDiagnosticsRequest = z.infer<
  typeof submitDiagnosticsRequestSchema
>;
