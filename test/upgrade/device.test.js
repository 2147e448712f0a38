import { Paths } from 'expo-file-system';
import { map } from 'lodash';
import { cpSync, readFileSync } from 'node:fs';

import { RECORDING_RATE } from '@jarang/shared/wav.js';

import { createPhone } from './storedPhone.js';
import {
  keptJson,
  keptPath,
  startOnKeptDatabase
} from '../support/earlierData.js';
import { until } from '../support/messagingApp.js';
import { scratchFolder } from '../support/tones.js';

jest.mock('expo-file-system', () => require('../native/diskFileSystem'));

let runtime;
let session;

const startKeptPhone = async server => {
  const phone = createPhone(server);
  for (const [store, values] of Object.entries(keptJson('device.json'))) {
    for (const entry of Object.entries(values)) {
      phone.adapters[store].values.set(...entry);
    }
  }
  Paths.document = scratchFolder();
  cpSync(keptPath('documents'), Paths.document, { recursive: true });
  ({ runtime, session } = await phone.launch({ signIn: false }));
};

const loaded = name =>
  until(session[name], ({ status }) => status !== 'loading');

/** The bodies in the oldest thread, which is the one with Dilnoza. */
const readFirstThread = async () => {
  const { threads, open } = await until(session.mailbox, it => it.isLoaded);
  const { id } = Object.values(threads).find(({ latest }) =>
    map(latest, 'order').includes(1)
  );
  open(id);
  const { histories } = await until(session.mailbox, it => id in it.histories);
  return map(histories[id].messages, 'body');
};

describe('with no server to fetch anything from again, the phone opens', () => {
  beforeAll(() => startKeptPhone());
  afterAll(() => session.close());

  test('the account, and registers its line', async () => {
    const isSettled = it => /registered|failed/.test(it.registrationState);
    expect(await until(session.account, isSettled)).toMatchObject({
      username: 'aziz',
      displayName: 'Aziz Rahimov',
      extension: '2040',
      serverHost: 'phone.ministry.example',
      registrationState: 'registered'
    });
  });

  test('the PIN and the settings', async () => {
    const { isLocked, tryPin } = runtime.lock.getState();
    expect(isLocked).toBe(true);
    expect(await tryPin('0000')).toBe(false);
    expect(await tryPin(keptJson('logins.json').pin)).toBe(true);
    expect(runtime.preferences.getState()).toMatchObject({
      language: 'uz-Cyrl',
      theme: 'dark',
      notifyCalls: true,
      notifyMessages: false
    });
  });

  test('History, and the recording with its file', async () => {
    const { records } = await until(session.history, it => it.records[3]);
    const [recording] = (await loaded('recordings')).recordings;
    expect(records).toMatchObject([
      // It was in progress when the app stopped.
      { remoteNumber: '2045', status: 'answered', recordingId: null },
      { remoteNumber: '2045', status: 'answered', recordingId: recording.id },
      { direction: 'out', status: 'cancelled' },
      { direction: 'in', status: 'missed', remoteName: 'Ольга Петрова' }
    ]);

    const { callId, durationSec, filePath } = recording;
    const { open, sampleCount } = runtime.adapters.recordingFiles;
    expect([callId, durationSec]).toEqual([records[1].id, 2]);
    expect((await sampleCount(filePath)) / RECORDING_RATE).toBeCloseTo(2, 0);
    const kept = readFileSync(keptPath(`documents/${filePath}`));
    expect(kept.equals(readFileSync((await open(filePath)).uri))).toBe(true);
  });

  test('contacts', async () => {
    expect((await loaded('contacts')).contacts).toMatchObject([
      {
        name: 'Gʻayrat aka',
        notes: 'Haydovchi\nДушанба–жума',
        phones: [
          { label: 'mobile', number: '+998900001122' },
          { label: 'work', number: '2777' }
        ]
      }
    ]);
  });

  test('the directory and bookmarks', async () => {
    const { employees, search } = await loaded('directory');
    expect(employees).toHaveLength(5);
    expect(session.bookmarks.getState().bookmarks).toMatchObject([
      { employeeId: search('каримова')[0].id }
    ]);
  });

  test('messages, the outbox, drafts, templates and categories', async () => {
    const stateOf = name => session[name].getState();
    expect(await readFirstThread()).toEqual([
      'Hisobot tayyor',
      'Rahmat, koʻrib chiqaman 👍'
    ]);
    expect(map(stateOf('mailbox').threads, 'unreadCount').sort()).toEqual([
      0, 0, 1
    ]);
    expect(stateOf('outbox').messages).toMatchObject([
      { body: 'Qayerdasiz?', state: 'failed' },
      { body: 'Yoʻldaman', state: 'sending' }
    ]);
    expect(map(stateOf('drafts').drafts, 'text')).toEqual([
      'Ольга, добрый день'
    ]);
    expect(map(stateOf('templates').items, 'title')).toEqual(['Majlis']);
    expect(map(stateOf('categories').items, 'name')).toContain('Муҳим');
  });
});

describe('with its own server, the phone', () => {
  let server;
  beforeAll(async () => {
    server = await startOnKeptDatabase();
    await startKeptPhone(server);
  });
  afterAll(async () => {
    await session.close();
    await server.close();
  });

  test('sends the message that was waiting', async () => {
    await until(session.outbox, ({ messages }) => messages.length === 1);
    expect(await readFirstThread()).toEqual([
      'Hisobot tayyor',
      'Rahmat, koʻrib chiqaman 👍',
      'Yoʻldaman'
    ]);
  });

  test('signs in again with its stored password', async () => {
    const { getToken, renew } = session.credentials;
    const kept = await getToken();
    await renew();
    expect(await getToken()).not.toBe(kept);
    expect((await session.api.get('/account')).username).toBe('aziz');
  });
});
