import {useQuery} from '@tanstack/react-query';
import type {Contact} from '../../domain/thread';
import {useServices} from '../common/ServicesContext';

/** Returns the saved contact of `normalizedAddress`; undefined while loading or when there is none. */
export function useContact(normalizedAddress: string): Contact | undefined {
  const {search} = useServices();
  const {data} = useQuery({
    queryKey: ['contactSearch', normalizedAddress],
    queryFn: () => search.searchContacts(normalizedAddress),
  });
  return data?.find(contact => contact.normalizedAddress === normalizedAddress);
}
