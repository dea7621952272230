/**
 * Runs `scenario` twice for each step of a change: once with that step failing, and once with
 * the app stopped dead just before it. A step is a service call that changes storage. The last
 * run of each kind has no fault. Resolves with the names of the steps.
 *
 *   await atEveryStep(async (withFault, how) => {        // how: 'fail' or 'stop'
 *     const phone = await launchWith({ debts: [debt] });
 *     await withFault(phone, () => press('Delete'));     // resolves with the step hit, or null
 *     await restart(phone);
 *     expect(…);                                         // wholly before or wholly after
 *   });
 *
 * A stopped call never answers, so a store test starts its thunk without returning it.
 */
export async function atEveryStep(scenario) {
  await walk('fail', scenario);
  return walk('stop', scenario);
}

async function walk(how, scenario) {
  const steps = [];
  for (let step = 1; steps.length === step - 1; step++) {
    const withFault = async (phone, change) => {
      const disarm = phone.interrupt(how, step);
      try {
        await change();
        await phone.idle();
      } finally {
        steps.push(...[disarm()].filter(Boolean));
      }
      return steps[step - 1] ?? null;
    };
    try {
      await scenario(withFault, how);
    } catch (cause) {
      const name = steps[step - 1] ?? 'no fault reached';
      throw new Error(`With "${how}" at step ${step} (${name})`, { cause });
    }
  }
  if (steps.length === 0) {
    throw new Error('The change made no call that could be interrupted');
  }
  return steps;
}
