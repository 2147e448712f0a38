import { Asset } from 'expo-asset';
import mapValues from 'lodash/mapValues';

import { toneFiles } from './toneFiles';

// Fetched now, so that a call rings while our server is down. A player's own
// request would refuse the compressed copy.
const loadPlayer = ({ file, loop }, title) => {
  const { uri: src } = Asset.fromModule(file);
  const player = Object.assign(new Audio(), {
    preload: 'none',
    src,
    loop,
    title
  });
  const keepCopy = async response => {
    const copy = await response.blob();
    if (response.ok && player.paused) player.src = URL.createObjectURL(copy);
  };
  // Without the copy, the player asks the server when it is to sound.
  fetch(src)
    .then(keepCopy)
    .catch(() => {});
  return player;
};

export const createTones = () => {
  const players = mapValues(toneFiles, loadPlayer);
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
