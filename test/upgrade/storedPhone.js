import { randomUUID } from 'node:crypto';

import { createApi } from '@jarang/app/src/services/api';
import { createRealtime } from '@jarang/app/src/services/realtime';
import { recordingFiles } from '@jarang/app/src/services/recordingFiles';
import { createPushChannel } from '@jarang/push';

import { createScriptedWorld } from '../../dev/scripted/world.js';

/** A phone on which the account's address leads to `server`, or else nowhere. */
export const createPhone = server => {
  const world = createScriptedWorld({
    newId: randomUUID,
    pushChannel: createPushChannel(),
    recordingFiles,
    ...(server && {
      createApi: link => createApi({ ...link, baseUrl: server.url }),
      createRealtime: link => createRealtime({ ...link, baseUrl: server.url })
    })
  });
  world.server.setReachable(false);
  return world;
};
