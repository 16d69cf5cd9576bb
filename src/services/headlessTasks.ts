import {
  TASK_NAMES,
  type HeadlessTask,
  type TaskData,
  type TaskName,
} from '../native/taskNames';
import {i18n} from '../shared/i18n/i18n';
import type {Services} from './createServices';

function requireField(data: TaskData, field: keyof TaskData): string {
  const value = data[field];
  if (value === undefined) {
    throw new Error(`Task data has no ${field}`);
  }
  return value;
}

/** Every task is idempotent and resolves even on failure: a rejected task would hold Android until its timeout. */
export function createHeadlessTasks(
  services: Services,
): Record<TaskName, HeadlessTask> {
  const {clipboard, deliveries, messages, settings, sync, threads} = services;
  const {cloud, codeCleanup, logger, purchases, reports} = services;

  async function copyCode(data: TaskData): Promise<void> {
    await settings.load();
    const message = await messages.getMessage(requireField(data, 'messageId'));
    if (!message?.otpCode) {
      await services.showSystemToast(i18n.t('notifications.codeUnavailable'));
      return;
    }
    const {isClearScheduled} = await clipboard.copyCode(message.otpCode);
    await services.showSystemToast(
      i18n.t(
        isClearScheduled
          ? 'notifications.codeCopiedWithClear'
          : 'notifications.codeCopied',
      ),
    );
  }

  async function verifyPurchase(): Promise<void> {
    await purchases.verifyPendingPurchase();
    // Checks that were queued during provisional Pro wait for this result.
    await cloud.checkQueuedMessages();
  }

  function createTask(name: TaskName, task: HeadlessTask): HeadlessTask {
    return async data => {
      // A wipe waits for everything in `work`, so the task waits for the wipe outside it.
      await services
        .finishPendingWipe()
        .catch((error: unknown) => logger.logError('finishPendingWipe', error));
      await services.work.run(name, () => task(data));
    };
  }

  const tasks: Record<TaskName, HeadlessTask> = {
    [TASK_NAMES.processDeliveries]: deliveries.processDeliveries,
    [TASK_NAMES.syncMessages]: sync.syncMessages,
    [TASK_NAMES.copyCode]: copyCode,
    [TASK_NAMES.markThreadRead]: data =>
      threads.markRead([requireField(data, 'threadId')]),
    [TASK_NAMES.clearClipboard]: clipboard.clearCopiedCode,
    [TASK_NAMES.checkMessages]: cloud.checkQueuedMessages,
    [TASK_NAMES.verifyPurchase]: verifyPurchase,
    [TASK_NAMES.uploadReports]: reports.uploadReports,
    [TASK_NAMES.deleteExpiredCodes]: codeCleanup.deleteExpiredCodes,
    [TASK_NAMES.deleteExports]: services.exports.deleteExports,
  };
  for (const name of Object.values(TASK_NAMES)) {
    tasks[name] = createTask(name, tasks[name]);
  }
  return tasks;
}
