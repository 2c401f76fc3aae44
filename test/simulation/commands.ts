import fc from 'fast-check';

import { NETWORK_FAULTS, type NetworkFault } from './scheduler';

export type Action = 'award' | 'revoke' | 'redeem' | 'rename';

/** `choice` selects among whatever exists when the command runs: classes, steps, teachers. */
export type Command =
  | { type: 'runSteps'; choice: number; stepCount: number; fault: NetworkFault }
  | { type: 'act'; processIndex: number; choice: number; action: Action }
  | { type: 'synchronize' | 'kill' | 'expireToken'; processIndex: number }
  | { type: 'signIn'; processIndex: number; choice: number }
  | { type: 'limitStorage'; processIndex: number; freeSpace: number }
  | { type: 'toggleMembership' };

// The last two processes are the tabs of one browser, where most interleavings are.
const processIndex = fc.constantFrom(0, 1, 2, 2, 3, 3);
const choice = fc.noBias(fc.nat(59));
const fault = fc.oneof(
  { weight: 2, arbitrary: fc.constant(null) },
  { weight: 1, arbitrary: fc.constantFrom(...NETWORK_FAULTS) },
);

function defineCommand(weight: number, type: Command['type'], fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const command = fc.oneof(
  defineCommand(40, 'runSteps', { choice, fault, stepCount: fc.integer({ min: 1, max: 4 }) }),
  defineCommand(16, 'act', {
    processIndex,
    choice,
    action: fc.constantFrom('award', 'award', 'award', 'revoke', 'redeem', 'redeem', 'rename'),
  }),
  defineCommand(10, 'synchronize', { processIndex }),
  defineCommand(8, 'kill', { processIndex }),
  defineCommand(1, 'expireToken', { processIndex }),
  defineCommand(6, 'signIn', { processIndex, choice }),
  defineCommand(3, 'limitStorage', {
    processIndex,
    freeSpace: fc.constantFrom(-Infinity, 0, 500, Infinity, Infinity),
  }),
  defineCommand(1, 'toggleMembership'),
);

export const commandsArbitrary = fc.array(command, { maxLength: 250, size: 'max' });
