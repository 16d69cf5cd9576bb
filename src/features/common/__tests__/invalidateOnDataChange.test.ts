import {QueryObserver} from '@tanstack/react-query';
import {createEmitter} from '../../../../dev/fakes/emitter';
import {createQueryClient} from '../createQueryClient';
import {invalidateOnDataChange} from '../invalidateOnDataChange';

/** Observes a query that reads `revision` when it starts and resolves `durationMs` later. */
function observeRevision(durationMs) {
  const changes = createEmitter();
  const queryClient = createQueryClient({logError: jest.fn()});
  let revision = 0;
  const queryFn = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, durationMs, revision)),
  );
  const observer = new QueryObserver(queryClient, {
    queryKey: ['revision'],
    queryFn,
  });
  observer.subscribe(() => undefined);
  const unsubscribe = invalidateOnDataChange(queryClient, changes.subscribe);

  function writeData() {
    revision += 1;
    changes.emit();
  }

  async function writeDataRepeatedly(writeCount) {
    for (let index = 0; index < writeCount; index++) {
      writeData();
      await jest.advanceTimersByTimeAsync(10);
    }
  }

  return {
    queryFn,
    unsubscribe,
    writeData,
    writeDataRepeatedly,
    getRevision: () => observer.getCurrentResult().data,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('refetches without delay after the first write', async () => {
  const query = observeRevision(1);
  await jest.advanceTimersByTimeAsync(1);
  query.writeData();
  await jest.advanceTimersByTimeAsync(1);
  expect(query.getRevision()).toBe(1);
});

test('repeats an initial fetch that started before the write', async () => {
  const query = observeRevision(50);
  query.writeData();
  await jest.advanceTimersByTimeAsync(100);
  expect(query.getRevision()).toBe(1);
});

test('coalesces a burst of writes into few fetches', async () => {
  const query = observeRevision(1);
  await query.writeDataRepeatedly(100);
  expect(query.queryFn.mock.calls.length).toBeLessThan(10);
});

test('reads the last write of a burst', async () => {
  const query = observeRevision(1);
  await query.writeDataRepeatedly(100);
  await jest.runAllTimersAsync();
  expect(query.getRevision()).toBe(100);
});

test('completes a query that is slower than the interval between writes', async () => {
  const query = observeRevision(500);
  await query.writeDataRepeatedly(300);
  expect(query.getRevision()).toBeGreaterThan(100);
});

test('ignores writes after unsubscribing', async () => {
  const query = observeRevision(1);
  query.unsubscribe();
  query.writeData();
  await jest.runAllTimersAsync();
  expect(query.getRevision()).toBe(0);
});
