import fc from 'fast-check';

import { commandsArbitrary } from './commands';
import { Simulation } from './simulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 100);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 2000;

// A fake clock makes sequence numbers, and so each run, depend on the seed alone.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

test(
  'under faults, every stored operation is applied once or reported, and no screen miscounts',
  () =>
    fc.assert(
      fc.asyncProperty(commandsArbitrary, async (commands) => {
        expect(await new Simulation().run(commands)).toEqual([]);
      }),
      { numRuns: RUN_COUNT, seed: SEED },
    ),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
