import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  hasNativeEvent,
  nativeMethodsOf,
  sourceOf
} from '../support/librarySource.js';
import { findLibraryUses } from '../support/libraryUses.js';

const ENTRIES = ['app', 'sip', 'push'].map(name => `packages/${name}/index.js`);

/** Our own files in a platform's bundle, with twins chosen as Metro does. */
const filesFor = platform => {
  const files = new Set(ENTRIES);
  for (const file of files) {
    const imports = readFileSync(file, 'utf8').matchAll(/from '(\.[^']*)'/g);
    for (const [, target] of imports) {
      const stem = path.join(file, '..', target).replace(/\.js$/, '');
      const found = [`.${platform}`, '.native', '', '/index']
        .flatMap(twin => [`${stem}${twin}.js`, `${stem}${twin}.jsx`])
        .find(candidate => existsSync(candidate));
      if (found) files.add(found);
    }
  }
  return [...files];
};

describe.each(['android', 'ios'])('on %s', platform => {
  const exists = ({ library, name, event, method }) => {
    if (method) return nativeMethodsOf(library, platform).includes(method);
    const isIn = (part, home = library) =>
      new RegExp(`\\b${name ?? event}\\b`).test(sourceOf(home, part));
    if (event)
      return hasNativeEvent(library, platform, event) || isIn('script');
    const isInherited = () =>
      library.startsWith('expo-') && isIn('script', 'expo-modules-core');
    return isIn('script') || isIn(platform) || isInherited();
  };

  test('all that we use of native libraries is in their installed source', () => {
    const uses = filesFor(platform).flatMap(file =>
      findLibraryUses(readFileSync(file, 'utf8')).map(use => ({ file, ...use }))
    );
    expect(uses.filter(use => !exists(use))).toEqual([]);

    // The search reaches the adapters, and what they do at second hand.
    expect(uses.map(use => use.name ?? use.event ?? use.method)).toEqual(
      expect.arrayContaining([
        'createAudioSinkListener',
        'LK_AUDIO_DATA',
        'playbackStatusUpdate',
        'scheduleNotificationAsync',
        'setStringAsync',
        'shareAsync',
        'writeBytes',
        platform === 'ios' ? 'didToggleHoldCallAction' : 'onAudioFocusChange'
      ])
    );
  });

  test('an invented method, option or event is caught', () => {
    const uses = findLibraryUses(`
      import { createAudioPlayer } from 'expo-audio';
      import { NativeModules } from 'react-native';

      const player = createAudioPlayer(null, { inventedOption: true });
      player.addListener('inventedEvent', status => status.inventedField);
      player.inventedMethod();
      NativeModules.LivekitReactNativeModule.pcId();
    `);
    expect(uses.filter(use => !exists(use))).toMatchObject([
      { name: 'inventedOption' },
      { event: 'inventedEvent' },
      { name: 'inventedField' },
      { name: 'inventedMethod' },
      { method: 'pcId' }
    ]);
  });
});

// The audio tap is handed its track, so no import leads to these.
test('a WebRTC track still tells which connection it belongs to', () => {
  const source = sourceOf('@livekit/react-native-webrtc', 'script');
  expect(source).toContain('this.remote ? this._peerConnectionId : -1');
});
