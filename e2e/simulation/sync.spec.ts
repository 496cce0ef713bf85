import { test } from '@playwright/test';

import { installSkewedClock } from './clock';
import { checkInvariants } from './invariants';
import { Simulation } from './Simulation';

const [firstSeed, lastSeed = firstSeed] = (process.env.SEEDS ?? '1-6').split('-').map(Number);
let uninstallClock;

test.beforeAll(() => {
  uninstallClock = installSkewedClock();
});

test.afterAll(() => uninstallClock());

for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
  test(`three phones converge and lose nothing with seed=${seed}`, async () => {
    const simulation = await Simulation.create(seed);

    await simulation.runRandomSteps();
    await simulation.syncUntilIdle();

    await checkInvariants(simulation);
  });
}
