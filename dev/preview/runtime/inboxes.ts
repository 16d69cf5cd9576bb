import {generateInbox} from '../../samples/generateInbox';
import {createSampleInbox, type SampleInbox} from '../../samples/sampleInbox';

/** Identifies an inbox: the same seed always produces the same rows. */
export interface InboxSeed {
  size: 'empty' | 'sample' | 'large';
  createdAt: number;
}

export function createInbox({size, createdAt}: InboxSeed): SampleInbox {
  switch (size) {
    case 'empty':
      return {rows: [], contacts: []};
    case 'sample':
      return createSampleInbox(createdAt);
    case 'large':
      return generateInbox({
        messageCount: 100_000,
        threadCount: 5_000,
        now: createdAt,
      });
  }
}
