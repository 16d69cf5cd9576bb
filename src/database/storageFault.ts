export type StorageFault = 'diskFull' | 'corrupt' | 'newerVersion';

/** Stored data was written by a later release. */
export class NewerFormatError extends Error {
  constructor(format: string, version: number, supportedVersion: number) {
    super(
      `${format} has format version ${version}; the highest supported version is ${supportedVersion}`,
    );
    this.name = 'NewerFormatError';
  }
}

/** Names the fault behind `error`, or null. The drivers expose only SQLite's message text. */
export function getStorageFault(error: unknown): StorageFault | null {
  if (error instanceof NewerFormatError) {
    return 'newerVersion';
  }
  const description = String(error);
  if (/database or disk is full|ENOSPC/.test(description)) {
    return 'diskFull';
  }
  if (
    /disk image is malformed|malformed database schema|file is not a database/.test(
      description,
    )
  ) {
    return 'corrupt';
  }
  return null;
}
