import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {InputError} from './jsonLines';

/** Runs `main` with the command-line arguments. An `InputError` becomes a message and exit code 1. */
export async function runCommand(
  main: (args: string[]) => void | Promise<void>,
): Promise<void> {
  try {
    await main(process.argv.slice(2));
  } catch (error) {
    if (!(error instanceof InputError)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
}

/** Reads `filePath` relative to the directory in which `npm run` was typed. */
export function readInputFile(filePath: string): string {
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  if (!statSync(absolutePath, {throwIfNoEntry: false})?.isFile()) {
    throw new InputError(`${filePath}: no such file`);
  }
  return readFileSync(absolutePath, 'utf8');
}
