// A browser runs worklets as plain functions, so it needs no copy of their text.
const WEB = {
  presets: [['babel-preset-expo', { reanimated: false, worklets: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]]
};

module.exports = api =>
  api.caller(caller => caller?.platform === 'web')
    ? WEB
    : { presets: ['babel-preset-expo'] };
