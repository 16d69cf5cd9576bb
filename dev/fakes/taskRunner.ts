import type {Logger} from '../../src/native/adapters';
import type {HeadlessTask, TaskData} from '../../src/native/taskNames';
import type {FakeContext} from './context';

/** Keyed by the values of `TASK_NAMES`. */
export type TaskTable = Partial<Record<string, HeadlessTask>>;
export type TaskRunner = ReturnType<typeof createTaskRunner>;

const TASK_TIMEOUT_MS = 7000;

/** Runs headless tasks as Kotlin does: a rejection or a timeout never reaches the caller. */
export function createTaskRunner({clock}: FakeContext, logger: Logger) {
  let taskTable: TaskTable | null = null;

  async function runTask(taskName: string, data: TaskData = {}): Promise<void> {
    if (!taskTable) {
      return;
    }
    const task = taskTable[taskName];
    if (!task) {
      throw new Error(`No headless task is registered as ${taskName}`);
    }
    await new Promise<void>(resolve => {
      const cancelTimeout = clock.startTimeout(resolve, TASK_TIMEOUT_MS);
      task(data)
        .catch((error: unknown) => logger.logError(taskName, error))
        .finally(() => {
          cancelTimeout();
          resolve();
        });
    });
  }

  return {
    runTask,
    /** With null, JavaScript fails to start and no task runs. */
    attachTasks(table: TaskTable | null): void {
      taskTable = table;
    },
    hasTasks: () => taskTable !== null,
  };
}
