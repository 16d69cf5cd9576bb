import {z} from 'zod';
import {getMessage} from '../../database/messageRepository';
import {
  deleteUnsentReports,
  enqueueReport,
  getNextReportJob,
  getReportStatus,
  saveReportAttempt,
  type ReportJob,
} from '../../database/reportRepository';
import type {SubmitReportRequest} from '../../domain/api/submitReport';
import type {Message} from '../../domain/message';
import {redactReport} from '../../domain/redaction/redactReport';
import type {Category} from '../../domain/verdict';
import {TASK_NAMES} from '../../native/taskNames';
import {hasErrorCode, isInvalidRequest} from '../backend/BackendError';
import type {BackendClient} from '../backend/createBackendClient';
import {createUploadQueue} from '../backend/createUploadQueue';
import {postponeJob} from '../backend/retryDelays';
import type {ServiceContext} from '../serviceContext';

export type ReportService = ReturnType<typeof createReportService>;

interface ReportInput {
  suggestedCategory: Category;
  note: string;
}

/** Returns exactly what `submitReport` uploads. */
export function buildReport(
  message: Message,
  input: ReportInput,
): SubmitReportRequest {
  return redactReport({
    ...input,
    text: message.body,
    sender: message.address,
    otpCode: message.otpCode,
    originalCategory: message.category,
  });
}

/** The persistent queue of mistake reports. Only the redacted form is ever stored. */
export function createReportService(
  context: ServiceContext,
  client: BackendClient,
) {
  const {clock, database, logger, network, settings} = context;

  async function areReportsOn(): Promise<boolean> {
    await settings.load();
    return settings.store.getState().reportsEnabled;
  }

  async function getNextJob(): Promise<ReportJob | null> {
    const job = await getNextReportJob(database);
    if (job === null || (await areReportsOn())) {
      return job;
    }
    await deleteUnsentReports(database);
    return null;
  }

  async function handleFailure(job: ReportJob, error: unknown): Promise<void> {
    if (hasErrorCode(error, 'cancelled')) {
      return saveReportAttempt(
        database,
        'queued',
        postponeJob(job, clock.now()),
      );
    }
    if (await network.isOnline()) {
      logger.logError('uploadReport', error);
      await saveReportAttempt(
        database,
        'failed',
        isInvalidRequest(error)
          ? {...job, nextAttemptAt: null}
          : postponeJob(job, clock.now()),
      );
    }
  }

  async function attemptJob(job: ReportJob, signal: AbortSignal) {
    try {
      await client.callFunction({
        functionName: 'submitReport',
        body: job.payload,
        responseSchema: z.object({}),
        signal,
        // The report on a message that awaits deletion is postponed, since Undo may restore both.
        canSend: async () =>
          (await getMessage(database, job.messageId)) !== null &&
          areReportsOn(),
      });
    } catch (error) {
      if (!signal.aborted) {
        await handleFailure(job, error);
      }
      return;
    }
    if (!signal.aborted) {
      await saveReportAttempt(database, 'sent', {...job, nextAttemptAt: null});
    }
  }

  const queue = createUploadQueue(context, {
    taskName: TASK_NAMES.uploadReports,
    getNextJob,
    attemptJob,
  });

  return {
    uploadReports: queue.processJobs,
    getReportStatus: (messageId: string) =>
      getReportStatus(database, messageId),

    /** Resolves once the report is stored; the upload follows. */
    async submitReport(message: Message, input: ReportInput): Promise<void> {
      if (!(await areReportsOn())) {
        throw new Error('submitReport requires settings.reportsEnabled');
      }
      const payload = buildReport(message, input);
      await enqueueReport(database, message.id, payload, clock.now());
      await queue.requestRun();
    },
  };
}
