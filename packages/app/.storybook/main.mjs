export default {
  stories: ['../stories/*.stories.jsx'],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },

  viteFinal: config => ({
    ...config,
    resolve: {
      ...config.resolve,
      // The framework adds the other extensions, but not this one.
      extensions: ['.web.jsx'],
      // Vite's default adds jsnext:main: a second moment, without our locales.
      mainFields: ['browser', 'module', 'main']
    }
  }),
  framework: {
    name: '@storybook/react-native-web-vite',
    options: {
      modulesToTranspile: ['@gorhom'],
      pluginReactOptions: {
        babel: { plugins: ['react-native-worklets/plugin'] }
      }
    }
  }
};
