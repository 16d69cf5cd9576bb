import {Mutex} from 'async-mutex';
import {millisecondsInHour} from 'date-fns/constants';
import {lightFormat} from 'date-fns/lightFormat';
import {
  listMessagesAfter,
  listThreadsAfter,
  type ThreadRecord,
} from '../../database/exportRepository';
import {countMessages} from '../../database/messageRepository';
import type {Message} from '../../domain/message';
import {TASK_NAMES} from '../../native/taskNames';
import type {ServiceContext} from '../serviceContext';
import {buildExportHeader, toMessageRecord} from './exportFormat';

export type ExportService = ReturnType<typeof createExportService>;

export interface ExportProgress {
  exportedCount: number;
  totalCount: number;
}

interface ExportOptions {
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

interface ArraySource<Item> {
  listPage: (previous: Item | undefined) => Promise<Item[]>;
  toRecord: (item: Item) => object;
  onPage?: (itemCount: number) => void;
}

/** How long the app that receives an export has to read it. */
export const EXPORT_RETENTION_MS = millisecondsInHour;

const EXPORT_DIRECTORY = 'exports';
const PARTIAL_FILE_PATH = `${EXPORT_DIRECTORY}/export.partial`;

/** Writes the user's data to one JSON file in the cache directory, holding one page in memory. */
export function createExportService({
  clock,
  database,
  files,
  settings,
  sms,
  work,
}: ServiceContext) {
  const mutex = new Mutex();
  const appendText = (text: string) =>
    files.appendText(PARTIAL_FILE_PATH, text);

  /** Appends the property `name`, one element a line. */
  async function appendArray<Item>(
    name: string,
    {listPage, toRecord, onPage}: ArraySource<Item>,
    isCancelled: () => boolean,
  ): Promise<void> {
    await appendText(`,\n"${name}":[`);
    let previous: Item | undefined;
    let itemCount = 0;
    while (!isCancelled()) {
      const items = await listPage(previous);
      if (items.length === 0) {
        return appendText('\n]');
      }
      const lines = items.map(item => JSON.stringify(toRecord(item)));
      await appendText(`${previous ? ',' : ''}\n${lines.join(',\n')}`);
      previous = items[items.length - 1];
      itemCount += items.length;
      onPage?.(itemCount);
    }
  }

  async function writePartialFile(
    onProgress: ExportOptions['onProgress'],
    isCancelled: () => boolean,
  ): Promise<void> {
    const totalCount = await countMessages(database);
    onProgress({exportedCount: 0, totalCount});
    const header = buildExportHeader(settings.store.getState(), clock.now());
    await files.createDirectory(EXPORT_DIRECTORY);
    // The header object stays open for the two arrays.
    await appendText(JSON.stringify(header).slice(0, -1));
    await appendArray<Message>(
      'messages',
      {
        listPage: previous => listMessagesAfter(database, previous),
        toRecord: toMessageRecord,
        onPage: exportedCount =>
          onProgress({
            exportedCount,
            totalCount: Math.max(exportedCount, totalCount),
          }),
      },
      isCancelled,
    );
    // Threads come last, so that a text which arrives meanwhile has its thread.
    await appendArray<ThreadRecord>(
      'threads',
      {
        listPage: previous => listThreadsAfter(database, previous),
        toRecord: thread => thread,
      },
      isCancelled,
    );
    await appendText('}\n');
  }

  async function replaceExport(
    onProgress: ExportOptions['onProgress'],
    isCancelled: () => boolean,
  ): Promise<string | null> {
    await files.deleteDirectory(EXPORT_DIRECTORY);
    await sms.scheduleTask({
      taskName: TASK_NAMES.deleteExports,
      delayMs: EXPORT_RETENTION_MS,
      requiresNetwork: false,
    });
    let completePath: string | null = null;
    try {
      await writePartialFile(onProgress, isCancelled);
      if (!isCancelled()) {
        const path = `${EXPORT_DIRECTORY}/textward-${lightFormat(clock.now(), 'yyyy-MM-dd')}.json`;
        await files.moveFile(PARTIAL_FILE_PATH, path);
        completePath = path;
      }
      return completePath;
    } finally {
      if (completePath === null) {
        await files.deleteDirectory(EXPORT_DIRECTORY);
      }
    }
  }

  return {
    countMessages: () => countMessages(database),

    /** Resolves to the file's path, or to null when cancelled. A failure or cancellation leaves no file. */
    createExport({signal, onProgress}: ExportOptions): Promise<string | null> {
      const workSignal = work.getSignal();
      const isCancelled = () => signal.aborted || workSignal.aborted;
      return mutex.runExclusive(() => replaceExport(onProgress, isCancelled));
    },

    shareExport: (path: string) => files.shareFile(path, 'application/json'),

    /** Waits for a running export first. */
    deleteExports: () =>
      mutex.runExclusive(() => files.deleteDirectory(EXPORT_DIRECTORY)),
  };
}
