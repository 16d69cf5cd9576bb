import {useStore} from 'zustand';
import type {ImportProgress} from '../../services/sync/createSyncService';
import {useServices} from './ServicesContext';

export function useImportProgress<Value>(
  selector: (progress: ImportProgress) => Value,
): Value {
  return useStore(useServices().sync.importStore, selector);
}
