import type {Unsubscribe} from '../../native/adapters';
import {hasErrorCode} from '../backend/BackendError';
import type {CloudService} from '../cloud/createCloudService';
import type {DiagnosticsService} from '../diagnostics/createDiagnosticsService';
import type {EntitlementService} from '../entitlements/createEntitlementService';
import type {PurchaseService} from '../entitlements/createPurchaseService';
import type {ReportService} from '../reports/createReportService';
import type {ServiceContext} from '../serviceContext';

export type BackendSync = ReturnType<typeof createBackendSync>;

interface BackendSyncDependencies {
  cloud: CloudService;
  diagnostics: DiagnosticsService;
  entitlements: EntitlementService;
  purchases: PurchaseService;
  reports: ReportService;
}

/** Defers the evaluation of Firebase until the first screen has rendered. */
export const SIGN_IN_DELAY_MS = 2000;

/** Decides when the UI process signs in and runs its upload queues. */
export function createBackendSync(
  {backend, billing, lifecycle, network, settings, work}: ServiceContext,
  {
    cloud,
    diagnostics,
    entitlements,
    purchases,
    reports,
  }: BackendSyncDependencies,
) {
  let cancelTimer: Unsubscribe | null = null;

  function resumeCloudChecks(): void {
    // Runs concurrently with the queue, which may be waiting for a response.
    work.start('cancelCloudChecks', cloud.cancelDisallowedJobs);
    work.start('checkMessages', cloud.checkQueuedMessages);
  }

  function resumeUploads(): void {
    resumeCloudChecks();
    work.start('verifyPurchase', purchases.verifyPendingPurchase);
    work.start('uploadReports', reports.uploadReports);
    work.start('uploadDiagnostics', diagnostics.uploadDiagnostics);
  }

  async function signIn(): Promise<void> {
    resumeUploads();
    try {
      await entitlements.refresh();
    } catch (error) {
      // Deleting local data cancels the request, which is not a failure.
      if (!hasErrorCode(error, 'cancelled')) {
        throw error;
      }
    }
  }

  /** No account is created before the user has completed Onboarding. */
  function scheduleSignIn(): void {
    cancelTimer?.();
    if (settings.store.getState().isOnboarded) {
      cancelTimer = work.startAfter(SIGN_IN_DELAY_MS, 'signIn', signIn);
    }
  }

  return {
    /** Reads the entitlement copy. When it is unreadable, the app runs in Basic. */
    load: () => work.run('loadEntitlement', entitlements.load),

    /** Returns the functions that stop it. */
    start(): Unsubscribe[] {
      if (backend === null) {
        return [];
      }
      scheduleSignIn();
      return [
        () => cancelTimer?.(),
        billing.onUpdate(purchase =>
          work.start('recordPurchase', () =>
            purchases.recordPurchase(purchase),
          ),
        ),
        lifecycle.onChange(isForeground => {
          if (isForeground) {
            scheduleSignIn();
          }
        }),
        network.onChange(isOnline => {
          if (isOnline) {
            resumeUploads();
          }
        }),
        entitlements.store.subscribe(resumeCloudChecks),
        settings.store.subscribe((state, previous) => {
          if (state.isOnboarded !== previous.isOnboarded) {
            scheduleSignIn();
          } else if (
            state.cloudEnabled !== previous.cloudEnabled ||
            state.reportsEnabled !== previous.reportsEnabled ||
            state.diagnosticsEnabled !== previous.diagnosticsEnabled ||
            state.crashReportsEnabled !== previous.crashReportsEnabled
          ) {
            resumeUploads();
          }
        }),
      ];
    },
  };
}
