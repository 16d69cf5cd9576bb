import {millisecondsInDay} from 'date-fns/constants';
import type {BackendAdapter} from '../../../src/native/adapters';
import {createLazyBackend} from '../../../src/native/firebase/createLazyBackend';
import {getEmulatorConfig} from '../../backend/emulatorConfig';
import {moveTrialStart} from '../../backend/moveTrialStart';
import type {FakePhone} from '../../fakes/fakePhone';

const BACKEND_FAULTS = [
  'none',
  'serverError',
  'noAnswer',
  'signInRefused',
] as const;

export type BackendFault = (typeof BACKEND_FAULTS)[number];

const FAULT_STORAGE_KEY = 'textward-preview-backend-fault';

/** The emulators, behind the fake phone's connection and the fault chosen in the panel. */
export function createPreviewBackend(phone: FakePhone) {
  const config = getEmulatorConfig(
    import.meta.env.EMULATOR_PORT_OFFSET as string | undefined,
  );
  const emulators = createLazyBackend(async () => {
    const {browserLocalPersistence} = await import('firebase/auth');
    const {createEmulatorBackend} = await import('../../createEmulatorBackend');
    return createEmulatorBackend(config, browserLocalPersistence);
  });

  function getFault(): BackendFault {
    const savedFault = localStorage.getItem(FAULT_STORAGE_KEY);
    return BACKEND_FAULTS.find(fault => fault === savedFault) ?? 'none';
  }

  function requireConnection(): void {
    if (!phone.isOnline()) {
      throw new Error('The simulated phone is offline');
    }
  }

  const adapter: BackendAdapter = {
    ...emulators,
    async signIn() {
      requireConnection();
      if (getFault() === 'signInRefused') {
        throw new Error('The simulated backend refused the sign-in');
      }
      return emulators.signIn();
    },
    async post(request) {
      requireConnection();
      switch (getFault()) {
        case 'serverError':
          return {status: 503, body: 'Service Unavailable'};
        case 'noAnswer':
          return new Promise<never>(() => undefined);
        default:
          return emulators.post(request);
      }
    },
  };

  return {
    adapter,
    getFault,
    setFault: (fault: BackendFault) =>
      localStorage.setItem(FAULT_STORAGE_KEY, fault),
    /** Changes the server's record. The app reads it at its next launch. */
    async backdateTrial(dayCount: number): Promise<void> {
      await moveTrialStart(
        config,
        await emulators.signIn(),
        Date.now() - dayCount * millisecondsInDay,
      );
    },
  };
}
