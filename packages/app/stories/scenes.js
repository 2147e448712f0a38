import { screen } from 'storybook/test';

/** The scripted world answers without timers, so it is done by the next one. */
export const settle = () => new Promise(resolve => setTimeout(resolve));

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

/** Finds by a role, and a name: a pattern, a locale key or `[key, values]`. */
const find = ({ loaded }, role, key) =>
  screen.findByRole(role, {
    name: key instanceof RegExp ? key : loaded.runtime.i18n.t(...[key].flat())
  });

const after = (story, step) => ({
  ...story,
  play: async context => {
    await story.play?.(context);
    await step(context);
  }
});

const afterClicking =
  role =>
  (story, ...names) =>
    after(story, async context => {
      for (const name of names) {
        await context.userEvent.click(await find(context, role, name));
      }
    });

export const afterPressing = afterClicking('button');
export const afterTicking = afterClicking('checkbox');
export const afterChoosing = afterClicking('radio');

export const afterTyping = (story, field, text) =>
  after(story, async context =>
    context.userEvent.type(await find(context, 'textbox', field), text)
  );

// A password's field has no role.
export const afterTypingPassword = (story, text) =>
  after(story, async ({ loaded, userEvent }) =>
    userEvent.type(
      await screen.findByLabelText(loaded.runtime.i18n.t('account.password')),
      text
    )
  );

export const afterSearching = (story, text) =>
  afterTyping(story, 'common.search', text);

/** A part of Settings: chosen on a tablet's rail, and scrolled to on a phone. */
export const inSettings = (section, arrange) =>
  after(onScreen('Preferences', arrange), async context => {
    const name = context.loaded.runtime.i18n.t(`settings.sections.${section}`);
    await find(context, 'heading', 'settings.title');
    const tab = screen.queryByRole('tab', { name: RegExp(`^${name}`) });
    if (tab) await context.userEvent.click(tab);
    (await screen.findByRole('heading', { name })).scrollIntoView();
  });
