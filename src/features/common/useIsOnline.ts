import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from './ServicesContext';

/** True until the first reading arrives, so that no offline notice flashes. */
export function useIsOnline(): boolean {
  const {network} = useServices();
  const {data: isOnline = true, refetch} = useQuery({
    queryKey: ['isOnline'],
    queryFn: () => network.isOnline(),
  });
  useEffect(() => network.onChange(() => void refetch()), [network, refetch]);
  return isOnline;
}
