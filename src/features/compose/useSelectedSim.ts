import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useServices} from '../common/ServicesContext';
import {useDeviceState} from '../common/useDeviceState';

/** `selectedSim` is the user's choice, else the SIM that the thread last used, else the default. It is undefined with one SIM. */
export function useSelectedSim(threadId: string | null) {
  const {sending} = useServices();
  const sims = useDeviceState(state => state.sims);
  const [chosenId, selectSim] = useState<number>();
  const hasChoice = sims.length > 1;
  const {data: lastUsedId} = useQuery({
    queryKey: ['threadSubscriptionId', threadId],
    queryFn: () =>
      threadId === null ? null : sending.getThreadSubscriptionId(threadId),
    enabled: hasChoice,
  });
  const preferredSim =
    sims.find(sim => sim.subscriptionId === chosenId) ??
    sims.find(sim => sim.subscriptionId === lastUsedId) ??
    sims.find(sim => sim.isDefault) ??
    sims[0];
  return {sims, selectedSim: hasChoice ? preferredSim : undefined, selectSim};
}
