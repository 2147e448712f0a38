import { createScriptedWorld } from '../../dev/scripted/world.js';

let runtime = null;

/** Lets every chain of promises run to its end. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  jest.clearAllMocks();
});

afterEach(async () => {
  await runtime?.access.getState().session?.close();
  await settle();
});

/** Signs in on the real telephony adapters, once their modules stand. */
export const launchPhone = async arrange => {
  const services = '@jarang/app/src/services';
  const world = createScriptedWorld({
    ...require(`${services}/telephony`).telephony,
    tones: require(`${services}/tones`).createTones()
  });
  arrange?.(world);
  const launched = await world.launch();
  const { session } = launched;
  runtime = launched.runtime;
  await settle();

  const settled =
    step =>
    async (...values) => {
      const result = await step(...values);
      await settle();
      return result;
    };
  const ring = settled((caller = 'dilnoza') =>
    world.phones[caller].call('2040')
  );
  const act = settled((action, ...values) =>
    session.calls.getState()[action](...values)
  );

  return {
    ...world,
    ...launched,
    act,
    ring,
    calls: () => session.calls.getState().calls,
    setInView: settled(world.adapters.foreground.set),
    talk: async () => {
      const id = await ring();
      await act('answer', id);
      return id;
    }
  };
};
