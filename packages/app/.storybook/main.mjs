export default {
  stories: ['../stories/*.stories.jsx'],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  // Vite's default adds jsnext:main: a second moment, without our locales.
  viteFinal: config => ({
    ...config,
    resolve: { ...config.resolve, mainFields: ['browser', 'module', 'main'] }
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
