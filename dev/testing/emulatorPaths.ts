import path from 'node:path';
import type {EmulatorConfig} from '../backend/emulatorConfig';

export function getStagingDirectory({portOffset}: EmulatorConfig): string {
  return path.resolve(__dirname, `../../build/emulators-${portOffset}`);
}

/** The file that receives the emulators' output, including the functions' logs. */
export function getLogPath(config: EmulatorConfig): string {
  return path.join(getStagingDirectory(config), 'emulators.log');
}
