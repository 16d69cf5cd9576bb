import {useQuery} from '@tanstack/react-query';
import {useServices} from './ServicesContext';

/** The data is null when the thread does not exist. */
export function useThread(threadId: string) {
  const {threads} = useServices();
  return useQuery({
    queryKey: ['thread', threadId],
    queryFn: () => threads.getThread(threadId),
  });
}
