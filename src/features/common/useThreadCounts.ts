import {useQuery} from '@tanstack/react-query';
import type {ThreadFolder} from '../../domain/thread';
import {useServices} from './ServicesContext';

/** Returns the number of threads in each tab of `folder`; undefined until loaded. */
export function useThreadCounts(folder: ThreadFolder) {
  const {threads} = useServices();
  return useQuery({
    queryKey: ['threadCounts', folder],
    queryFn: () => threads.countThreads(folder),
  }).data;
}
