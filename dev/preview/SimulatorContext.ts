import {createContext, use, useSyncExternalStore} from 'react';
import type {Simulator} from './runtime/createSimulator';

export const SimulatorContext = createContext<Simulator | null>(null);

/** Returns the simulator and renders the caller again whenever the phone changes. */
export function useSimulator(): Simulator {
  const simulator = use(SimulatorContext);
  if (simulator === null) {
    throw new Error('useSimulator requires a SimulatorContext provider');
  }
  useSyncExternalStore(simulator.phone.subscribe, simulator.phone.getRevision);
  return simulator;
}
