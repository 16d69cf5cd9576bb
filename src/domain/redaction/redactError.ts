import {MAX_STACK_FRAME_COUNT} from '../api/limits';
import {
  errorClassSchema,
  type CrashDiagnostics,
} from '../api/submitDiagnostics';

const FRAME_POSITION = /^\s+at .*:(\d+):(\d+)\)?$/gm;

/** Reduces `error` to its class and stack positions, since its message may quote a text. */
export function redactError(
  error: unknown,
): Pick<CrashDiagnostics, 'errorClass' | 'frames'> {
  if (!(error instanceof Error)) {
    return {errorClass: 'other', frames: []};
  }
  // The stack starts with the message, whose lines can look like frames.
  const trace = (error.stack ?? '').replace(error.message, '');
  return {
    errorClass: errorClassSchema.catch('other').parse(error.name),
    frames: Array.from(trace.matchAll(FRAME_POSITION), ([, line, column]) => ({
      line: Number(line),
      column: Number(column),
    })).slice(0, MAX_STACK_FRAME_COUNT),
  };
}
