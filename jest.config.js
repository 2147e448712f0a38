import { availableParallelism } from 'node:os';

// Packages that ship only ES modules or JSX, and so need Babel too.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@exodus',
  '@gorhom',
  '@livekit',
  '@noble',
  '@shopify',
  'saxen',
  'sip.js',
  'p-(queue|retry|timeout)',
  'is-network-error'
];

const common = {
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`]
};

const phone = platform => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [
    '<rootDir>/test/native/**/*.test.{js,jsx}',
    `<rootDir>/packages/**/*.{native,${platform}}.test.{js,jsx}`
  ],
  resolver: 'react-native-worklets/jest/resolver',
  // As Metro does: the compiled copy's gestures are not worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable'
  },
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        caller: { name: 'metro', bundler: 'metro', platform }
      }
    ]
  }
});

export default {
  // Jest would leave one of two cores idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: ['<rootDir>/{packages,dev,test}/**/*.test.js'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '/test/native/',
        '\\.(native|ios|android)\\.test'
      ],
      transform: {
        '\\.js$': [
          'babel-jest',
          {
            plugins: [
              'babel-plugin-transform-import-meta',
              '@babel/plugin-transform-export-namespace-from',
              '@babel/plugin-transform-modules-commonjs'
            ]
          }
        ]
      }
    },
    phone('ios'),
    phone('android')
  ]
};
