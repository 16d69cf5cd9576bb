import {setImmediate} from 'node:timers/promises';
import type {Adapters} from '../../../src/native/adapters';

export type CallOrder = 'oldestFirst' | 'newestFirst';

/** A call that is paused either before it takes effect or before its result is returned. */
interface PausedCall {
  resume: () => void;
  reject: (error: Error) => void;
}

export class InjectedError extends Error {}

type Method = (...parameters: unknown[]) => unknown;

/** Event subscriptions and `close` are not intercepted. */
const SYNCHRONOUS_METHOD = /^(on[A-Z]|close$)/;

/**
 * Pauses each asynchronous adapter and SQL call twice, before and after its effect,
 * so that a test decides what happens at each of those points.
 */
export function createCallScheduler() {
  let pausedCalls: PausedCall[] = [];
  let isEnabled = false;
  let currentProcessId = 0;

  function pauseCall(processId: number): Promise<void> {
    return new Promise((resume, reject) => {
      if (processId !== currentProcessId) {
        return;
      }
      if (isEnabled) {
        pausedCalls.push({resume, reject});
      } else {
        resume();
      }
    });
  }

  function interceptMethods<Adapter extends object>(
    adapter: Adapter,
    processId: number,
  ): Adapter {
    const interceptMethod =
      (method: Method) =>
      async (...parameters: unknown[]) => {
        await pauseCall(processId);
        const result = await method(...parameters);
        await pauseCall(processId);
        return result;
      };
    return Object.fromEntries(
      Object.entries(adapter as Record<string, Method>).map(
        ([name, method]) => [
          name,
          SYNCHRONOUS_METHOD.test(name) ? method : interceptMethod(method),
        ],
      ),
    ) as Adapter;
  }

  /** Resumes up to `count` paused calls. Resolves to whether every call has finished. */
  async function resumeCalls(count: number, order: CallOrder) {
    await setImmediate();
    for (let index = 0; index < count && pausedCalls.length > 0; index += 1) {
      const call =
        order === 'oldestFirst' ? pausedCalls.shift() : pausedCalls.pop();
      call?.resume();
      await setImmediate();
    }
    return pausedCalls.length === 0;
  }

  function resumePausedCalls(): void {
    pausedCalls.splice(0).forEach(call => call.resume());
  }

  return {
    resumeCalls,

    /** Starts a process. The calls of the previous one never settle, as after its death. */
    wrapAdapters(adapters: Adapters): Adapters {
      pausedCalls = [];
      const processId = ++currentProcessId;
      return {
        ...adapters,
        sms: interceptMethods(adapters.sms, processId),
        storage: interceptMethods(adapters.storage, processId),
        contacts: interceptMethods(adapters.contacts, processId),
        sql: {
          ...adapters.sql,
          async open() {
            await pauseCall(processId);
            return interceptMethods(await adapters.sql.open(), processId);
          },
        },
      };
    },

    /** Finishes each call in flight, and the one that directly follows it. */
    async finishCurrentCalls(): Promise<void> {
      for (let pauseCount = 0; pauseCount < 4; pauseCount += 1) {
        resumePausedCalls();
        await setImmediate();
      }
    },

    /** Rejects the call that has been paused longest, whether or not it has taken effect. */
    rejectOldestCall(): void {
      pausedCalls.shift()?.reject(new InjectedError('Injected failure'));
    },

    enable(): void {
      isEnabled = true;
    },

    disable(): void {
      isEnabled = false;
      resumePausedCalls();
    },
  };
}
