import {generateInbox} from '../../samples/generateInbox';
import {createSampleInbox, type SampleInbox} from '../../samples/sampleInbox';

/** Identifies an inbox: the same seed always produces the same rows. */
export interface InboxSeed {
  size: 'sample' | 'large';
  createdAt: number;
}

export function createInbox({size, createdAt}: InboxSeed): SampleInbox {
  return size === 'sample'
    ? createSampleInbox(createdAt)
    : generateInbox({
        messageCount: 100_000,
        threadCount: 5_000,
        now: createdAt,
      });
}
