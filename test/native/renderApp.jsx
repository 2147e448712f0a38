import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@jarang/app/App';

import { createScriptedWorld } from '../../dev/scripted/world.js';

const runtimes = [];

afterEach(async () => {
  for (const runtime of runtimes.splice(0)) {
    await act(() => runtime.access.getState().session?.close());
  }
});

/** Draws the whole app on a scripted world. */
export const renderApp = async ({
  world = createScriptedWorld(),
  ...options
} = {}) => {
  const launched = await world.launch(options);
  runtimes.push(launched.runtime);
  await render(<App runtime={launched.runtime} />);
  return { ...world, ...launched };
};

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
