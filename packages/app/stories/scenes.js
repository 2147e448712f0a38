import { screen } from 'storybook/test';

/** A story of the whole app, once `arrange(world)` has set the scene. */
export const scene = (arrange, launch) => ({ parameters: { arrange, launch } });

export const onTab = (name, arrange) =>
  scene(async world => {
    const params = await arrange?.(world);
    world.runtime.destination.getState().openTab(name, params);
  });

/** What `arrange` returns becomes the route's parameters. */
export const onScreen = (name, arrange) =>
  scene(async world => {
    const params = await arrange?.(world);
    world.runtime.destination.getState().open(name, params);
  });

/** The `story` once these buttons, each a locale key or a pattern, are pressed. */
export const afterPressing = (story, ...buttons) => ({
  ...story,
  play: async ({ loaded, userEvent }) => {
    for (const key of buttons) {
      const name = typeof key === 'string' ? loaded.runtime.i18n.t(key) : key;
      await userEvent.click(await screen.findByRole('button', { name }));
    }
  }
});

export const afterSearching = (story, text) => ({
  ...story,
  play: async ({ loaded, userEvent }) => {
    const name = loaded.runtime.i18n.t('common.search');
    await userEvent.type(await screen.findByRole('textbox', { name }), text);
  }
});
