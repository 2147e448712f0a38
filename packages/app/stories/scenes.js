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
