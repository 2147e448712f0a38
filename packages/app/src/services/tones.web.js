import { Asset } from 'expo-asset';
import mapValues from 'lodash/mapValues';

import { toneFiles } from './toneFiles';

export const createTones = () => {
  // Loaded now, so that a call rings while our server is down.
  const players = mapValues(toneFiles, ({ file, loop }) =>
    Object.assign(new Audio(Asset.fromModule(file).uri), { loop })
  );
  let sounding = null;
  return {
    play: name => {
      sounding?.pause();
      sounding = players[name];
      if (!sounding) return;
      sounding.currentTime = 0;
      // A browser refuses sound until the user has touched the page.
      sounding.play().catch(() => {});
    }
  };
};
