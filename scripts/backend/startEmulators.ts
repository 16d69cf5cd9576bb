import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {
  appendFileSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type {EmulatorConfig} from '../../dev/backend/emulatorConfig';
import {getLogPath, getStagingDirectory} from '../../dev/testing/emulatorPaths';
import {stageEmulatorProject} from './stageEmulatorProject';

const READY_MESSAGE = 'All emulators ready';
const PREREQUISITES = [
  {
    command: 'firebase --version',
    name: 'the Firebase CLI (npm install --global firebase-tools@14)',
  },
  {command: 'java -version', name: 'Java 17 or later'},
];

/**
 * Starts the Auth, Firestore and Functions emulators. With `isPersistent`, accounts and documents
 * are saved on `stop` and loaded at the next start.
 */
export function startEmulators(config: EmulatorConfig, isPersistent: boolean) {
  const directory = getStagingDirectory(config);
  const logPath = getLogPath(config);
  stageEmulatorProject(config);
  mkdirSync(path.join(directory, 'data'), {recursive: true});
  writeFileSync(logPath, '');
  const env = {
    ...process.env,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    XDG_CONFIG_HOME: directory,
    // In seconds. The default of 10 is too short on a busy machine.
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
  assertPrerequisites(env);

  // The CLI finds its hub through a temporary file that is named after the project alone.
  const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'textward-'));
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${config.projectId}`,
      ...(isPersistent ? ['--import=data', '--export-on-exit'] : []),
    ],
    {
      cwd: directory,
      env: {...env, TMPDIR: temporaryDirectory},
      stdio: ['ignore', 'pipe', 'pipe'],
      // A second SIGINT aborts the CLI's shutdown, so it gets only the one from `stop`.
      detached: true,
    },
  );
  const exit = once(cli, 'exit');
  const ready = new Promise<void>((resolve, reject) => {
    let recentOutput = '';
    const recordOutput = (chunk: Buffer) => {
      appendFileSync(logPath, chunk);
      // The message can be split across chunks.
      recentOutput =
        recentOutput.slice(-READY_MESSAGE.length) + chunk.toString();
      if (recentOutput.includes(READY_MESSAGE)) {
        resolve();
      }
    };
    cli.stdout.on('data', recordOutput);
    cli.stderr.on('data', recordOutput);
    cli.on('close', () =>
      reject(
        new Error(
          `The emulators did not start:\n${readFileSync(logPath, 'utf8')}`,
        ),
      ),
    );
  });

  async function stop(): Promise<void> {
    cli.kill('SIGINT');
    await exit;
    rmSync(temporaryDirectory, {recursive: true, force: true});
  }

  return {ready, stop};
}

function assertPrerequisites(env: NodeJS.ProcessEnv): void {
  const missingNames = PREREQUISITES.filter(
    ({command}) => spawnSync(command, {shell: true, env}).status !== 0,
  ).map(({name}) => name);
  if (missingNames.length > 0) {
    throw new Error(
      `The emulators need ${missingNames.join(' and ')} on the PATH.`,
    );
  }
}
