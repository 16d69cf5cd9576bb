import type {Adapters} from '../../../src/native/adapters';
import {createFaultGate} from './createFaultGate';

const STORE_PAGE_COUNT_BEFORE_HANG = 5;
/** An export writes its header, the start of an array and then the first page. */
const FILE_WRITE_COUNT_BEFORE_HANG = 3;

export function createFaultGates() {
  return {
    storeReads: createFaultGate(
      'The simulated SMS store is unreadable',
      STORE_PAGE_COUNT_BEFORE_HANG,
    ),
    databaseReads: createFaultGate('The simulated database is locked'),
    fileWrites: createFaultGate(
      'The simulated file is not writable',
      FILE_WRITE_COUNT_BEFORE_HANG,
    ),
  };
}

/** Returns `adapters` with their store reads, database reads and file writes behind `gates`. */
export function applyFaultGates(
  adapters: Adapters,
  gates: ReturnType<typeof createFaultGates>,
): Adapters {
  const {sms, sql, files} = adapters;
  return {
    ...adapters,
    sms: {
      ...sms,
      readContents: (...parameters) =>
        gates.storeReads.runCall(() => sms.readContents(...parameters)),
    },
    sql: {
      ...sql,
      async open() {
        const connection = await sql.open();
        return {
          ...connection,
          query: (...parameters) =>
            gates.databaseReads.runCall(() => connection.query(...parameters)),
        };
      },
    },
    files: {
      ...files,
      appendText: (...parameters) =>
        gates.fileWrites.runCall(() => files.appendText(...parameters)),
    },
  };
}
