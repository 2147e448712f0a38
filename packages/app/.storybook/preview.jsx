import { LANGUAGES } from '@jarang/shared/accounts.js';
import { View } from 'react-native';
import { configure } from 'storybook/test';

import { createScriptedWorld } from '../../../dev/scripted/world.js';
import { AppProviders } from '../App';

configure({ asyncUtilTimeout: 15_000 });

const toolbar = (title, items) => ({ toolbar: { title, items } });

/**
 * Every story runs on a scripted world. Its parameters may give the `launch`
 * options, and an `arrange(world)` that sets the scene.
 */
const launchWorld = async ({ globals, parameters }) => {
  const world = createScriptedWorld();
  const launched = await world.launch(parameters.launch);
  const { language, theme } = globals;
  launched.runtime.preferences.getState().choose({ language, theme });
  await parameters.arrange?.({ ...world, ...launched });
  return launched;
};

export default {
  parameters: { layout: 'fullscreen' },
  initialGlobals: { language: 'en', theme: 'light' },
  globalTypes: {
    language: toolbar('Language', LANGUAGES),
    theme: toolbar('Theme', ['light', 'dark'])
  },
  loaders: [launchWorld],
  beforeEach:
    ({ loaded }) =>
    () =>
      loaded.session?.close(),
  decorators: [
    (Story, { loaded }) => (
      <View style={{ height: '100vh' }}>
        <AppProviders runtime={loaded.runtime}>
          <Story />
        </AppProviders>
      </View>
    )
  ]
};
