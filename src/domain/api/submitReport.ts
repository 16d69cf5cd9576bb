import {z} from 'zod';
import {CATEGORIES} from '../verdict';
import {MAX_NOTE_LENGTH, MAX_TEXT_LENGTH} from './limits';

function createRedactedSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine(text => !/\p{Nd}{4}/u.test(text), 'Expected no run of four digits');
}

export const submitReportRequestSchema = z.object({
  redactedText: createRedactedSchema(MAX_TEXT_LENGTH),
  senderMasked: z
    .string()
    .regex(/^\*{3}[^]{0,2}$/u, 'Expected *** and at most two characters'),
  originalCategory: z.enum(CATEGORIES),
  suggestedCategory: z.enum(CATEGORIES),
  note: createRedactedSchema(MAX_NOTE_LENGTH),
});

export type SubmitReportRequest = z.infer<typeof submitReportRequestSchema>;
