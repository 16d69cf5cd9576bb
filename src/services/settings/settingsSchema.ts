import {z} from 'zod';

export const SETTINGS_FORMAT_VERSION = 1;

/** Every field has a default, so adding one needs no migration. */
export const settingsSchema = z.object({
  isOnboarded: z.boolean().default(false),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  notificationContent: z
    .enum(['sender', 'text', 'textAndCodes'])
    .default('text'),
  dismissedNotices: z.array(z.enum(['contacts', 'notifications'])).default([]),
  clipboardAutoClear: z.boolean().default(false),
  /** When "Delete codes after 24 hours" was switched on; null while it is off. */
  deleteCodesSince: z.number().nullable().default(null),
  cloudEnabled: z.boolean().default(false),
  reportsEnabled: z.boolean().default(false),
  diagnosticsEnabled: z.boolean().default(false),
  crashReportsEnabled: z.boolean().default(false),
  lastTrialOfferAt: z.number().nullable().default(null),
  trialOfferCount: z.number().int().default(0),
});

export type Settings = z.infer<typeof settingsSchema>;
