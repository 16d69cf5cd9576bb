import path from 'node:path';
import concurrently from 'concurrently';
import {getEmulatorConfig} from '../../dev/backend/emulatorConfig';
import {getLogPath} from '../../dev/testing/emulatorPaths';
import {clearTokenRevocations} from './clearTokenRevocations';
import {startEmulators} from './startEmulators';

interface RunOptions {
  /** A shell command to run once the emulators are ready. */
  command: string;
  /** Used when EMULATOR_PORT_OFFSET is not set. */
  defaultPortOffset: number;
  isPersistent: boolean;
}

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Runs `command` against the emulators and stops them when it ends or is interrupted. */
export function runWithEmulators(options: RunOptions): void {
  runCommand(options).catch((error: unknown) => {
    // A failed command rejects with its exit events, and has printed its own output.
    if (error instanceof Error) {
      console.error(error.message);
    }
    process.exitCode = 1;
  });
}

async function runCommand({
  command,
  defaultPortOffset,
  isPersistent,
}: RunOptions): Promise<void> {
  const portOffset =
    process.env.EMULATOR_PORT_OFFSET ?? String(defaultPortOffset);
  const config = getEmulatorConfig(portOffset);
  console.log(
    `Starting the emulators; their log is ${path.relative('.', getLogPath(config))}`,
  );
  const emulators = startEmulators(config, isPersistent);
  const interruption = new AbortController();
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => interruption.abort());
  }
  try {
    // The CLI leaves Firestore running when it is interrupted during its start.
    await emulators.ready;
    await clearTokenRevocations(config);
    if (!interruption.signal.aborted) {
      console.log(`Functions: ${config.functionsUrl}`);
      await concurrently([{command, env: {EMULATOR_PORT_OFFSET: portOffset}}], {
        raw: true,
      }).result;
    }
  } finally {
    console.log('Stopping the emulators');
    await emulators.stop();
  }
}
