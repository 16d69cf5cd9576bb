import {z} from 'zod';
import {OTP_PURPOSES, type ClassificationInput} from '../../src/domain/verdict';

export const messageSchema = z.object({
  text: z.string(),
  sender: z.string().nullable().default(null),
});

export const scamRowSchema = messageSchema.extend({
  label: z.enum(['scam', 'promo', 'legit']),
  kind: z.string().nullish(),
  source: z.string().default('unknown'),
});

export const otpRowSchema = messageSchema.extend({
  expectedCode: z.string().nullable(),
  purpose: z.enum(OTP_PURPOSES).nullish(),
});

export type ScamRow = z.infer<typeof scamRowSchema>;
export type OtpRow = z.infer<typeof otpRowSchema>;

export type MessageClass = 'scam' | 'promo' | 'service' | 'personal';

export function getMessageClass({label, kind}: ScamRow): MessageClass {
  if (label !== 'legit') {
    return label;
  }
  return kind === 'personal' ? 'personal' : 'service';
}

/** A recorded sender is not a contact; an unrecorded one is neither a contact nor a stranger. */
export function toClassificationInput({
  text,
  sender,
}: z.infer<typeof messageSchema>): ClassificationInput {
  return {text, sender, isKnownSender: sender === null ? null : false};
}
