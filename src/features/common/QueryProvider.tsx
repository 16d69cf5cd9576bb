import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';
import {createQueryClient} from './createQueryClient';
import {invalidateOnDataChange} from './invalidateOnDataChange';
import {useServices} from './ServicesContext';

export function QueryProvider({children}: {children: ReactNode}) {
  const {logger, onDataChange} = useServices();
  const [queryClient] = useState(() => createQueryClient(logger));
  useEffect(
    () => invalidateOnDataChange(queryClient, onDataChange),
    [queryClient, onDataChange],
  );
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
