/** Runs the command in the arguments against empty emulators, on other ports than `npm run dev`. */
import {runWithEmulators} from './backend/runWithEmulators';

runWithEmulators({
  command: process.argv.slice(2).join(' '),
  defaultPortOffset: 10,
  isPersistent: false,
});
