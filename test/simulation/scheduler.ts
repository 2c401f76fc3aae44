import { setImmediate } from 'node:timers/promises';

export const NETWORK_FAULTS = ['lostRequest', 'lostResponse', 'lateArrival', 'serverError', 'captivePortal'] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number] | null;

interface Step {
  owner: object | null;
  run: (fault: NetworkFault) => void;
}

/** Holds every storage write and network message until the simulation chooses to run it. */
export class Scheduler {
  private steps: Step[] = [];

  /** Resolves, with the fault chosen for it, when this step is run. */
  waitForTurn(owner: object | null): Promise<NetworkFault> {
    return new Promise((run) => this.steps.push({ owner, run }));
  }

  hasSteps(owner: object): boolean {
    return this.steps.some((step) => step.owner === owner);
  }

  cancelSteps(owner: object): void {
    this.steps = this.steps.filter((step) => step.owner !== owner);
  }

  /** Runs one waiting step, and then all the code that it unblocks. */
  async runStep(index: number, fault: NetworkFault): Promise<void> {
    const [step] = this.steps.splice(index % this.steps.length, 1);
    step?.run(fault);
    await setImmediate();
  }

  async runAllSteps(): Promise<void> {
    await setImmediate();
    while (this.steps.length > 0) {
      await this.runStep(0, null);
    }
  }
}
