import {z} from 'zod';
import {CATEGORIES, MAX_RISK_SCORE, OTP_PURPOSES} from '../verdict';
import {MAX_SENDER_LENGTH, MAX_TEXT_LENGTH} from './limits';

export const classifyMessageRequestSchema = z.object({
  /** The output of `maskCodes`. */
  text: z.string().max(MAX_TEXT_LENGTH),
  sender: z.string().max(MAX_SENDER_LENGTH).nullable(),
  isKnownSender: z.boolean().nullable().default(null),
});

/** Reasons are plain strings, and purposes fall back, because the server may be newer than the app. */
export const classifyMessageResponseSchema = z.object({
  category: z.enum(CATEGORIES),
  riskScore: z.int().min(0).max(MAX_RISK_SCORE),
  reasons: z.array(z.string()),
  reasonEvidence: z.record(z.string(), z.string()),
  riskyLinks: z.array(z.string()),
  otpPurpose: z.string().pipe(z.enum(OTP_PURPOSES).catch('unknown')).nullable(),
  doNotShare: z.boolean(),
});

export type ClassifyMessageRequest = z.infer<
  typeof classifyMessageRequestSchema
>;
export type ClassifyMessageResponse = z.infer<
  typeof classifyMessageResponseSchema
>;
