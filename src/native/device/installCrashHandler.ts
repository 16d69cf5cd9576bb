import type {ErrorUtils} from 'react-native';

/** A stalled write must not keep a crashed process alive. */
const RECORD_TIMEOUT_MS = 1000;

/** Lets `recordCrash` store each uncaught error before React Native's own handler ends the process. */
export function installCrashHandler(
  errorUtils: ErrorUtils,
  recordCrash: (error: unknown, isFatal: boolean) => Promise<void>,
): void {
  const defaultHandler = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
    let isHandled = false;
    function runDefaultHandler(): void {
      clearTimeout(timeout);
      if (!isHandled) {
        isHandled = true;
        defaultHandler(error, isFatal);
      }
    }
    const timeout = setTimeout(runDefaultHandler, RECORD_TIMEOUT_MS);
    recordCrash(error, isFatal).then(runDefaultHandler, runDefaultHandler);
  });
}
