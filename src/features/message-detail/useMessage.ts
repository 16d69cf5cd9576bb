import {useQuery} from '@tanstack/react-query';
import {useServices} from '../common/ServicesContext';

/** The data is null when the message has been deleted. */
export function useMessage(messageId: string) {
  const {messages} = useServices();
  return useQuery({
    queryKey: ['message', messageId],
    queryFn: () => messages.getMessage(messageId),
  });
}
