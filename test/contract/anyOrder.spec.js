import fc from 'fast-check';

import { canMove, isConnected, MAX_CALLS } from '@jarang/shared/calls.js';

import { expect, test } from './support/fixtures.js';
import { BRISKLY, connect } from './support/phones.js';
import { openMicrophones } from '../support/chromium.js';

const SEED = Number(process.env.SEED ?? 2045);
const RUNS = Number(process.env.RUNS ?? 3);
const EXTENSIONS = ['2040', '2045', '2042'];
const WEIGHTS = {
  dial: 4,
  answer: 9,
  hangup: 3,
  hold: 5,
  mute: 1,
  press: 1,
  prepare: 1,
  transfer: 2,
  consult: 2,
  join: 3,
  cut: 1,
  silence: 1,
  restore: 4,
  wake: 1
};

const anyStep = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHTS).map(([action, weight]) => ({
      weight,
      arbitrary: fc.constant(action)
    }))
  ),
  user: fc.nat(2),
  slot: fc.nat(1),
  number: fc.constantFrom(...EXTENSIONS, ...EXTENSIONS, '9999'),
  // Short, so that steps land in the middle of each other.
  gapMs: fc.constantFrom(0, 0, 5, 20, 80)
});
const runs = fc.sample(fc.array(anyStep, { minLength: 70, maxLength: 70 }), {
  seed: SEED,
  numRuns: RUNS,
  unbiased: true
});

const expectSoundCalls = async phone => {
  const { rows, failures, snapshots } =
    await phone.page.evaluate('app.outcome()');
  const ids = [...new Set((await phone.log()).flatMap(it => it.id ?? []))];
  expect(rows.map(row => row.callId).sort()).toEqual(ids.sort());
  expect(failures.filter(it => it !== 'Refusal')).toEqual([]);

  for (const { callId, status } of rows) {
    const states = await phone.statesOf(callId);
    expect(
      states.slice(1).filter((to, index) => !canMove(states[index], to))
    ).toEqual([]);
    expect(status === 'answered').toBe(
      states.some(state => isConnected({ state }))
    );
  }
  const isIllegal = states =>
    states.length > MAX_CALLS ||
    states.filter(it => it === 'active').length > 1;
  expect(snapshots.filter(isIllegal)).toEqual([]);
};

runs.forEach((steps, run) =>
  test(`any order of actions and network events ends soundly (seed ${SEED}, run ${run})`, async ({
    aziz,
    dilnoza,
    olga,
    pbx
  }) => {
    const phones = [aziz, dilnoza, olga];
    const onAll = script =>
      Promise.all(phones.map(it => it.page.evaluate(script)));
    await onAll('window.app = attachCallsStore(phones[0].engine)');
    await connect(dilnoza, aziz);

    const outages = new Set();
    const cutOff = silently => phone => {
      outages.add(phone);
      pbx.cutOff(phone.extension, { silently });
    };
    const network = {
      cut: cutOff(false),
      silence: cutOff(true),
      wake: phone => phone.do('wake'),
      restore: async () => {
        for (const phone of outages) {
          // The silent socket is reset as the network returns.
          pbx.cutOff(phone.extension)();
          await phone.do('checkConnection', { hasNetworkChanged: true });
        }
        outages.clear();
      }
    };

    for (const step of steps) {
      const phone = phones[step.user];
      await network[step.action]?.(phone);
      await phone.page.evaluate(step => {
        window.app.act(step);
        return new Promise(resolve => setTimeout(resolve, step.gapMs));
      }, step);
    }

    await network.restore();
    for (const phone of phones) await phone.expectLine({ state: 'registered' });
    const hangUpAll = async () => {
      const left = await onAll('app.outcome().calls');
      await onAll('app.hangUpAll()');
      return left.flat();
    };
    await expect.poll(hangUpAll, BRISKLY).toEqual([]);
    await connect(aziz, olga);
    await expect.poll(hangUpAll, BRISKLY).toEqual([]);

    for (const phone of phones) {
      await expectSoundCalls(phone);
      await expect.poll(() => openMicrophones(phone.page), BRISKLY).toBe(0);
    }
  })
);
