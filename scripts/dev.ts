/** Starts the emulators and the preview. Ctrl-C stops them and saves the emulators' data. */
import {runWithEmulators} from './backend/runWithEmulators';

runWithEmulators({
  command: 'npm run dev:preview',
  defaultPortOffset: 0,
  isPersistent: true,
});
