import {millisecondsInDay} from 'date-fns/constants';
import {z} from 'zod';
import {APP_VERSION} from '../../config/appVersion';
import {readUsageCounts} from '../../database/usageRepository';
import {
  submitDiagnosticsRequestSchema,
  type SubmitDiagnosticsRequest,
} from '../../domain/api/submitDiagnostics';
import {redactError} from '../../domain/redaction/redactError';
import type {BackendClient} from '../backend/createBackendClient';
import {createCoalescedTask} from '../concurrency/createCoalescedTask';
import type {EntitlementService} from '../entitlements/createEntitlementService';
import type {ServiceContext} from '../serviceContext';
import {createPersistedStore} from '../settings/createPersistedStore';

export type DiagnosticsService = ReturnType<typeof createDiagnosticsService>;

const MAX_STORED_CRASH_COUNT = 5;

const diagnosticsSchema = z.object({
  lastUsageSentAt: z.number().default(0),
  crashes: z.array(submitDiagnosticsRequestSchema).default([]),
});

/** Daily usage counts and crash reports, each stored and sent only while its switch is on. */
export function createDiagnosticsService(
  {clock, database, network, settings, storage, work}: ServiceContext,
  client: BackendClient,
  entitlements: EntitlementService,
) {
  const {store, load, update, reset} = createPersistedStore(storage, {
    key: 'diagnostics',
    version: 1,
    schema: diagnosticsSchema,
  });
  const areCrashReportsOn = () => settings.store.getState().crashReportsEnabled;
  const areDiagnosticsOn = () => settings.store.getState().diagnosticsEnabled;

  async function submitDiagnostics(
    body: SubmitDiagnosticsRequest,
    isOn: () => boolean,
    signal: AbortSignal,
  ): Promise<void> {
    await client.callFunction({
      functionName: 'submitDiagnostics',
      body,
      responseSchema: z.object({}),
      signal,
      canSend: () => Promise.resolve(isOn()),
    });
  }

  async function uploadCrashes(signal: AbortSignal): Promise<void> {
    for (const crash of store.getState().crashes) {
      await submitDiagnostics(crash, areCrashReportsOn, signal);
      if (!signal.aborted) {
        const {crashes} = store.getState();
        await update({crashes: crashes.filter(other => other !== crash)});
      }
    }
  }

  async function uploadUsage(signal: AbortSignal): Promise<void> {
    const elapsedMs = clock.now() - store.getState().lastUsageSentAt;
    if (
      signal.aborted ||
      !areDiagnosticsOn() ||
      elapsedMs < millisecondsInDay
    ) {
      return;
    }
    const usage = submitDiagnosticsRequestSchema.parse({
      kind: 'usage',
      appVersion: APP_VERSION,
      tier: entitlements.getTier(),
      counts: await readUsageCounts(database),
    });
    await submitDiagnostics(usage, areDiagnosticsOn, signal);
    await update({lastUsageSentAt: clock.now()});
  }

  return {
    /** Removes everything that this service has stored. */
    reset,

    /** Only stores the report: after a fatal error there is no time for a request. Never rejects. */
    recordCrash: (error: unknown, isFatal: boolean) =>
      work.run('recordCrash', async () => {
        await Promise.all([settings.load(), load()]);
        if (areCrashReportsOn()) {
          const crashes: SubmitDiagnosticsRequest[] = [
            ...store.getState().crashes,
            {
              kind: 'crash',
              appVersion: APP_VERSION,
              isFatal,
              ...redactError(error),
            },
          ];
          await update({crashes: crashes.slice(-MAX_STORED_CRASH_COUNT)});
        }
      }),

    /** What fails to upload stays stored for the next call. */
    uploadDiagnostics: createCoalescedTask(async () => {
      const signal = work.getSignal();
      await load();
      if (!areCrashReportsOn() && store.getState().crashes.length > 0) {
        await update({crashes: []});
      }
      if (client.isConfigured && (await network.isOnline())) {
        await uploadCrashes(signal);
        await uploadUsage(signal);
      }
    }),
  };
}
