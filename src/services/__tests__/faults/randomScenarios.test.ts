import fc from 'fast-check';
import {checkInvariants} from '../../../../dev/testing/faults/invariants';
import {runScenario} from '../../../../dev/testing/faults/runScenario';
import {scenarioArbitrary} from '../../../../dev/testing/faults/scenario';

// Explore further with: FAULT_SEED=2 FAULT_RUN_COUNT=5000 npx jest randomScenarios
const seed = Number(process.env.FAULT_SEED ?? 1);
const numRuns = Number(process.env.FAULT_RUN_COUNT ?? 300);
const TIMEOUT_PER_RUN_MS = 1000;

test(
  'the app recovers from any sequence of actions, external changes and failures',
  async () => {
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async steps => {
        const simulation = await runScenario(steps);
        await checkInvariants(simulation);
        await simulation.app.services.dispose();
        await simulation.app.sql.deleteDatabase();
      }),
      {seed, numRuns, unbiased: true},
    );
  },
  numRuns * TIMEOUT_PER_RUN_MS,
);
