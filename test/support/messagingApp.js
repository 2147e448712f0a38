import { afterEach } from '@jest/globals';
import { randomUUID } from 'node:crypto';

import { openAccountStorage } from '@jarang/app/src/services/accountStorage';
import { createApi } from '@jarang/app/src/services/api';
import { createRealtime } from '@jarang/app/src/services/realtime';
import { createAccount } from '@jarang/app/src/store/account';
import { createNotices } from '@jarang/app/src/store/notices';
import { wireMessages } from '@jarang/app/src/wiring/messages';

import { createScriptedDevice } from '../../dev/scripted/device.js';

const apps = [];
afterEach(() => Promise.all(apps.splice(0).map(app => app.close())));

/** Resolves to the store's state once that passes the test. */
export const until = (store, passes) =>
  new Promise(resolve => {
    const check = () => {
      if (!passes(store.getState())) return;
      stop();
      resolve(store.getState());
    };
    const stop = store.subscribe(check);
    check();
  });

/**
 * The app's own messaging, without screens, on a real server. Every request
 * passes through `app.intercept(name, send)`, and is noted in `app.requests`.
 * Starting it again on the same `device` is a restart.
 */
export const startMessagingApp = (
  { server },
  user,
  device = createScriptedDevice()
) => {
  const link = { baseUrl: server.url, getToken: async () => user.token };
  const [api, realtime] = [createApi(link), createRealtime(link)];
  const storage = openAccountStorage(device.storage);
  const closers = [storage.close, realtime.close];
  const notices = createNotices();

  const watched = (send, prefix) => (name, payload) => {
    app.requests.push(prefix + name);
    return app.intercept(prefix + name, () => send(name, payload));
  };
  const session = {
    account: createAccount(user),
    storage,
    api: {
      ...api,
      get: watched(api.get, 'GET '),
      post: watched(api.post, 'POST ')
    },
    realtime: { ...realtime, request: watched(realtime.request, '') },
    isOpen: () => closers.length > 0,
    onClose: (...steps) => closers.push(...steps)
  };

  const app = {
    ...wireMessages(session, {
      adapters: { ...device, newId: randomUUID },
      notices
    }),
    device,
    notices,
    requests: [],
    alerts: [],
    intercept: (name, send) => send(),
    connect: () => {
      const connected = new Promise(resolve => realtime.on('connect', resolve));
      realtime.connect();
      return connected.then(() => until(app.mailbox, state => state.cursor));
    },
    close: () => Promise.all(closers.splice(0).map(step => step())),

    /** Opens a thread, and gives all its bodies once it has at least `count`. */
    read: async (threadId, count = 1) => {
      app.mailbox.getState().open(threadId);
      const { histories } = await until(
        app.mailbox,
        state => state.histories[threadId]?.messages.length >= count
      );
      return histories[threadId].messages.map(message => message.body);
    }
  };
  app.onMessageArrived(message => app.alerts.push(message.body));
  apps.push(app);
  return app;
};
