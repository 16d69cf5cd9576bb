import {useEffect, useRef, useState} from 'react';
import {getStorageFault} from '../../database/storageFault';
import type {ExportProgress} from '../../services/privacy/createExportService';
import {useServices} from '../common/ServicesContext';

type ExportState =
  | {status: 'idle'}
  | {status: 'running'; progress: ExportProgress}
  | {status: 'failed'; isDiskFull: boolean};

/** Runs an export and opens the share sheet with it. Unmounting cancels it. */
export function useExport() {
  const {exports, logger} = useServices();
  const [state, setState] = useState<ExportState>({status: 'idle'});
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runExport(signal: AbortSignal) {
    function reportState(nextState: ExportState) {
      if (!signal.aborted) {
        setState(nextState);
      }
    }
    try {
      const path = await exports.createExport({
        signal,
        onProgress: progress => reportState({status: 'running', progress}),
      });
      reportState({status: 'idle'});
      if (path !== null && !signal.aborted) {
        await exports.shareExport(path);
      }
    } catch (error) {
      logger.logError('exportData', error);
      const isDiskFull = getStorageFault(error) === 'diskFull';
      reportState({status: 'failed', isDiskFull});
    }
  }

  function cancelExport() {
    controllerRef.current?.abort();
    setState({status: 'idle'});
  }

  function startExport() {
    cancelExport();
    controllerRef.current = new AbortController();
    void runExport(controllerRef.current.signal);
  }

  return {state, startExport, cancelExport};
}
