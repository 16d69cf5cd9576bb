import {SEND_TIMEOUT_MS} from '../../../src/services/messaging/createSendService';
import {resumeApp} from '../actions';
import {ALL_CALLS, type Step} from './scenario';
import {createSimulatedPhone} from './simulatedPhone';
import {createSimulatedUser} from './simulatedUser';
import {createSimulation, type Simulation} from './simulation';

/** Runs `steps`, then ends every fault and lets the user return to the app once. */
export async function runScenario(steps: Step[]): Promise<Simulation> {
  const simulation = await createSimulation();
  const {app, clock, scheduler} = simulation;
  const phone = createSimulatedPhone(simulation);
  let user = createSimulatedUser(simulation);

  for (const {input, resumeCount, order} of steps) {
    if ('action' in input) {
      user.startAction(input.action);
    } else {
      await phone.applyEvent(input.event);
      if (input.event.type === 'relaunch') {
        user = createSimulatedUser(simulation);
      }
    }
    const isIdle = await scheduler.resumeCalls(resumeCount, order);
    if (resumeCount === ALL_CALLS && !isIdle) {
      throw new Error(`The app is not idle after ${ALL_CALLS} resumed calls`);
    }
  }

  scheduler.disable();
  await app.waitUntilIdle();
  clock.resetOffset();
  app.phone.store.setInsertFailing(false);
  await phone.regainRole();
  await app.advanceTime(SEND_TIMEOUT_MS);
  const hasUi = app.services.startup.store.getState().status === 'ready';
  await (hasUi ? resumeApp(app) : app.relaunch());
  await app.advanceTime(SEND_TIMEOUT_MS);
  return simulation;
}
