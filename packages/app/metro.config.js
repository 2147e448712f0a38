const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro would leave one of two cores idle.
config.maxWorkers = Math.max(2, config.maxWorkers);

// The whole script is still fetched at once, but a module runs at its first use.
config.transformer.getTransformOptions = async (_, { platform }) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: platform === 'web'
  }
});

module.exports = config;
