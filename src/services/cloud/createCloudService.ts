import {
  clearCloudQueue,
  endCloudJob,
  enqueueMessage,
  getNextCloudJob,
  saveCloudJob,
  saveCloudVerdict,
  type CloudJob,
} from '../../database/cloudQueueRepository';
import {getMessage} from '../../database/messageRepository';
import {
  classifyMessageResponseSchema,
  type ClassifyMessageResponse,
} from '../../domain/api/classifyMessage';
import {
  getVerifiedTier,
  hasProFeatures,
} from '../../domain/entitlement/entitlement';
import {mergeCloudVerdict} from '../../domain/mergeCloudVerdict';
import type {Message} from '../../domain/message';
import {TASK_NAMES} from '../../native/taskNames';
import {
  hasErrorCode,
  isInvalidRequest,
  isRefusal,
} from '../backend/BackendError';
import type {BackendClient} from '../backend/createBackendClient';
import {createUploadQueue} from '../backend/createUploadQueue';
import {postponeJob, RETRY_DELAYS_MS} from '../backend/retryDelays';
import type {EntitlementService} from '../entitlements/createEntitlementService';
import type {NotificationService} from '../notifications/createNotificationService';
import type {ServiceContext} from '../serviceContext';
import {buildCheckRequest, isTooLongToCheck} from './buildCheckRequest';

export type CloudService = ReturnType<typeof createCloudService>;

interface CloudDependencies {
  client: BackendClient;
  entitlements: EntitlementService;
  notifications: NotificationService;
}

/** The persistent queue of cloud checks. A message keeps its local verdict until a valid answer arrives. */
export function createCloudService(
  context: ServiceContext,
  {client, entitlements, notifications}: CloudDependencies,
) {
  const {clock, database, device, logger, network, settings, work} = context;

  async function isCloudOn(): Promise<boolean> {
    await settings.load();
    if (!client.isConfigured || !settings.store.getState().cloudEnabled) {
      return false;
    }
    await entitlements.load();
    return hasProFeatures(entitlements.getTier());
  }

  /** Empties the queue when the tier or the switch no longer allows checks. */
  async function cancelDisallowedJobs(): Promise<void> {
    if ((await getNextCloudJob(database)) && !(await isCloudOn())) {
      await clearCloudQueue(database);
    }
  }

  /** During provisional Pro the server would refuse, so jobs wait for the verification. */
  async function getNextJob(): Promise<CloudJob | null> {
    await cancelDisallowedJobs();
    const tier = getVerifiedTier(entitlements.store.getState(), clock.now());
    return hasProFeatures(tier) ? getNextCloudJob(database) : null;
  }

  async function requestVerdict(message: Message, signal: AbortSignal) {
    const {hasContactsPermission} = await device.refresh();
    return client.callFunction({
      functionName: 'classifyMessage',
      body: buildCheckRequest(message, hasContactsPermission),
      responseSchema: classifyMessageResponseSchema,
      signal,
      canSend: async () =>
        (await getMessage(database, message.id)) !== null && isCloudOn(),
    });
  }

  async function applyVerdict(
    messageId: string,
    response: ClassifyMessageResponse,
  ): Promise<void> {
    // Read again: the user may have marked or deleted the message during the request.
    const previous = await getMessage(database, messageId);
    if (previous?.cloudState !== 'queued') {
      return;
    }
    const verdict = mergeCloudVerdict(previous, response, previous.body);
    await saveCloudVerdict(database, previous, verdict);
    await work.run('updateNotification', () =>
      notifications.updateMessage(previous),
    );
  }

  async function handleRefusal(job: CloudJob): Promise<void> {
    if (entitlements.store.getState().pendingPurchase !== null) {
      const nextAttemptAt = clock.now() + RETRY_DELAYS_MS[1];
      return saveCloudJob(database, {...job, nextAttemptAt});
    }
    await endCloudJob(database, job.messageId, 'failed');
    await entitlements.update({verification: 'unverified'});
  }

  async function handleFailure(job: CloudJob, error: unknown): Promise<void> {
    if (hasErrorCode(error, 'cancelled')) {
      return endCloudJob(database, job.messageId, 'none');
    }
    if (!(await network.isOnline())) {
      return;
    }
    logger.logError('checkMessage', error);
    if (isRefusal(error)) {
      await handleRefusal(job);
    } else if (
      isInvalidRequest(error) ||
      job.attemptCount >= RETRY_DELAYS_MS.length
    ) {
      await endCloudJob(database, job.messageId, 'failed');
    } else {
      await saveCloudJob(database, postponeJob(job, clock.now()));
    }
    if (hasErrorCode(error, 'not_entitled')) {
      // Stops further uploads when the server's record has ended.
      await work.run('refreshEntitlement', entitlements.refresh);
    }
  }

  async function attemptJob(job: CloudJob, signal: AbortSignal): Promise<void> {
    const message = await getMessage(database, job.messageId);
    if (message === null) {
      return endCloudJob(database, job.messageId, 'none');
    }
    if (isTooLongToCheck(message)) {
      return endCloudJob(database, job.messageId, 'failed');
    }
    try {
      const response = await requestVerdict(message, signal);
      if (!signal.aborted) {
        await applyVerdict(message.id, response);
      }
    } catch (error) {
      if (!signal.aborted) {
        await handleFailure(job, error);
      }
    }
  }

  const queue = createUploadQueue(context, {
    taskName: TASK_NAMES.checkMessages,
    getNextJob,
    attemptJob,
  });

  return {
    cancelDisallowedJobs,
    checkQueuedMessages: queue.processJobs,

    /** Queues `message` when cloud checks are on. Makes no request itself. */
    async requestCheck(message: Message): Promise<void> {
      if (message.body !== '' && (await isCloudOn())) {
        await enqueueMessage(database, message.id, clock.now());
        await queue.requestRun();
      }
    },
  };
}
