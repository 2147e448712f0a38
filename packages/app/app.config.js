const path = require('node:path');

const { version } = require('./package.json');

// Absolute, because the development entry point shares this configuration.
const here = file => path.join(__dirname, file);

const BLUE = '#2D69AF';
const LANGUAGES = ['en', 'ru', 'uz-Latn', 'uz-Cyrl'];
const CALL_SCHEMES = ['tel', 'sip'];

const androidPermissions = names =>
  names.map(name => `android.permission.${name}`);

const permissionTexts = language => {
  const { permissions } = require(`./src/locales/${language}.json`).telephony;
  return {
    NSLocalNetworkUsageDescription: permissions.localNetwork,
    NSMicrophoneUsageDescription: permissions.microphone
  };
};

const android = {
  package: 'uz.jarang.phone',
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: here('assets/mark.png'),
    monochromeImage: here('assets/mark.png'),
    backgroundColor: BLUE
  },
  permissions: androidPermissions([
    'BLUETOOTH_CONNECT',
    'USE_FULL_SCREEN_INTENT'
  ]),
  // What libraries ask for, for features that we do not use.
  blockedPermissions: [
    ...androidPermissions([
      'BLUETOOTH_ADMIN',
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE'
    ]),
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'
  ],
  intentFilters: ['VIEW', 'DIAL'].map(action => ({
    action,
    category: ['DEFAULT', 'BROWSABLE'],
    data: CALL_SCHEMES.map(scheme => ({ scheme }))
  }))
};

const ios = {
  bundleIdentifier: 'uz.jarang.phone',
  supportsTablet: true,
  scheme: CALL_SCHEMES,
  infoPlist: {
    ...permissionTexts('en'),
    CFBundleAllowMixedLocalizations: true,
    UIBackgroundModes: ['audio', 'voip'],
    NSAppTransportSecurity: {
      NSAllowsArbitraryLoads: false,
      NSExceptionDomains: {
        localhost: { NSExceptionAllowsInsecureHTTPLoads: true },
        '127.0.0.1': { NSExceptionAllowsInsecureHTTPLoads: true }
      }
    }
  }
};

module.exports = {
  name: 'Jarang',
  slug: 'jarang',
  version,
  userInterfaceStyle: 'automatic',
  icon: here('assets/icon.png'),
  locales: Object.fromEntries(
    LANGUAGES.map(language => [language, { ios: permissionTexts(language) }])
  ),
  android,
  ios,
  web: { output: 'single', favicon: here('assets/icon.png') },
  plugins: [
    // Plugins edit the projects from last to first, so ours have the last word.
    here('plugins/withCallTones.js'),
    here('plugins/withOwnCertificates.js'),
    [here('plugins/withStorageCap.js'), { megabytes: 512 }],
    here('plugins/withoutBackups.js'),
    here('plugins/withoutPushVendors.js'),
    '@livekit/react-native-expo-plugin',
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-localization',
    [
      'expo-notifications',
      { icon: here('assets/notification.png'), color: BLUE }
    ],
    [
      'expo-secure-store',
      { configureAndroidBackup: false, faceIDPermission: false }
    ],
    [
      'expo-splash-screen',
      { image: here('assets/mark.png'), imageWidth: 200, backgroundColor: BLUE }
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: {
            types: ['specialUse', 'microphone'],
            specialUseSubtype:
              'Stays registered on the organisation’s own phone system, so that calls ring without a push service'
          }
        }
      }
    ]
  ]
};
