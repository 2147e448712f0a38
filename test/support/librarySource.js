import memoize from 'lodash/memoize.js';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PARTS = {
  android: { folders: ['android/src'], files: /\.(java|kt)$/ },
  ios: { folders: ['ios', 'apple'], files: /\.(h|mm?|swift)$/ },
  script: { folders: ['.'], files: /\.[jt]sx?$/ }
};
const NOT_SHIPPED_CODE =
  /node_modules|^(build|dist|lib|plugin|cli|server)\/|mock|jest|test|\.web\.|\.d\.ts$/i;
const COMMENTS = /^\s*\/\*[^]*?\*\/|^\s*\/\/.*/gm;
const EXPORTED_METHOD = {
  android: /@ReactMethod\b(?:\([^)]*\))?[^(]*?(\w+)\(|override fun (\w+)\(/g,
  ios: /RCT_(?:EXPORT|EXTERN|REMAP)_\w*METHOD\(\s*(\w+)/g
};

const homeOf = library => path.resolve('node_modules', library);

export const hasNativeCode = library =>
  ['android', 'ios'].some(part => existsSync(`${homeOf(library)}/${part}`));

/** The text of an installed library's android, ios or script part. */
export const sourceOf = memoize(
  (library, part) =>
    PARTS[part].folders
      .map(folder => path.join(homeOf(library), folder))
      .filter(folder => existsSync(folder))
      .flatMap(folder =>
        readdirSync(folder, { recursive: true })
          .filter(file => PARTS[part].files.test(file))
          .filter(file => !NOT_SHIPPED_CODE.test(file))
          .map(file => readFileSync(path.join(folder, file), 'utf8'))
      )
      .join('\n')
      .replace(COMMENTS, ''),
  (library, part) => `${library} ${part}`
);

/** The methods that a library's native modules give to JavaScript. */
export const nativeMethodsOf = (library, platform) =>
  Array.from(
    sourceOf(library, platform).matchAll(EXPORTED_METHOD[platform]),
    match => match[1] ?? match[2]
  );

export const hasNativeEvent = (library, platform, event) =>
  sourceOf(library, platform).includes(`"${event}"`);

/** Which library holds each native module that our code reaches. */
export const NATIVE_MODULES = {
  InCallManager: 'react-native-incall-manager',
  LivekitReactNativeModule: '@livekit/react-native',
  NotifeeApiModule: 'react-native-notify-kit',
  RNCallKeep: 'react-native-callkeep',
  WebRTCModule: '@livekit/react-native-webrtc'
};
