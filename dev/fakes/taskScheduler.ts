import type {Logger, Unsubscribe} from '../../src/native/adapters';
import type {Spec} from '../../src/native/NativeTextwardSms';
import type {FakeContext} from './context';
import type {ObservableFlag} from './observableFlag';
import type {TaskRunner} from './taskRunner';

export interface ScheduledTask {
  taskName: string;
  dueTime: number;
  requiresNetwork: boolean;
}

export type TaskScheduler = ReturnType<typeof createTaskScheduler>;

interface Dependencies {
  runner: TaskRunner;
  network: ObservableFlag;
  logger: Logger;
}

/** WorkManager: unique, delayed work that outlives the app's process. */
export function createTaskScheduler(
  {clock, notifyChange}: FakeContext,
  {runner, network, logger}: Dependencies,
  initialTasks: ScheduledTask[] = [],
) {
  const pendingTasks = new Map<
    string,
    {task: ScheduledTask; cancelTimer: Unsubscribe}
  >();

  function getScheduledTasks(): ScheduledTask[] {
    return [...pendingTasks.values()].map(({task}) => task);
  }

  function removeTask(taskName: string): void {
    pendingTasks.get(taskName)?.cancelTimer();
    pendingTasks.delete(taskName);
  }

  function runDueTasks(): void {
    const dueTasks = getScheduledTasks().filter(
      task =>
        runner.hasTasks() &&
        task.dueTime <= clock.now() &&
        (!task.requiresNetwork || network.get()),
    );
    for (const {taskName} of dueTasks) {
      removeTask(taskName);
      notifyChange();
      runner
        .runTask(taskName)
        .catch((error: unknown) => logger.logError(taskName, error));
    }
  }

  function addTask(task: ScheduledTask): void {
    removeTask(task.taskName);
    const cancelTimer = clock.setTimer(runDueTasks, task.dueTime - clock.now());
    pendingTasks.set(task.taskName, {task, cancelTimer});
  }

  initialTasks.forEach(addTask);

  const methods: Pick<Spec, 'scheduleTask' | 'cancelTask'> = {
    async scheduleTask({taskName, delayMs, requiresNetwork}) {
      addTask({taskName, dueTime: clock.now() + delayMs, requiresNetwork});
      notifyChange();
    },
    async cancelTask(taskName) {
      removeTask(taskName);
      notifyChange();
    },
  };

  return {methods, getScheduledTasks, runDueTasks};
}
