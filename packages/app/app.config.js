const path = require('node:path');

const { version } = require('./package.json');

// Absolute, because the development entry point shares this configuration.
const here = file => path.join(__dirname, file);

module.exports = {
  name: 'Jarang',
  slug: 'jarang',
  version,
  userInterfaceStyle: 'automatic',
  icon: here('assets/icon.png'),
  ios: { bundleIdentifier: 'uz.jarang.phone', supportsTablet: true },
  android: {
    package: 'uz.jarang.phone',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: here('assets/mark.png'),
      backgroundColor: '#2D69AF'
    }
  },
  web: { output: 'single', favicon: here('assets/icon.png') },
  plugins: [
    '@livekit/react-native-expo-plugin',
    'expo-audio',
    'expo-localization',
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: here('assets/mark.png'),
        imageWidth: 200,
        backgroundColor: '#2D69AF'
      }
    ]
  ]
};
