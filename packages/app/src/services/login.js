import { Refusal } from '@jarang/shared/errors.js';

const DEVICE_ID_KEY = 'deviceId';
const ACCOUNT_KEY = 'profile';

export const SECRET_NAMES = ['password', 'token', 'sip'];

const ownDeviceId = async ({ storage, newId }) => {
  const id = (await storage.getItem(DEVICE_ID_KEY)) ?? newId();
  await storage.setItem(DEVICE_ID_KEY, id);
  return id;
};

/** No password goes to an address that is not a working Jarang server. */
export const checkServer = async api => {
  const health = await api.get('/health');
  if (health?.product !== 'jarang') throw new Refusal('unreachable');
};

/** Signs in, and gives the account and its secrets without storing them. */
export const logIn = async (adapters, login) => {
  const { serverHost, serverPort, serverUrl, username, password } = login;
  const api = adapters.createApi({ baseUrl: serverUrl });
  await checkServer(api);
  const deviceId = await ownDeviceId(adapters);
  const { token, sip, ...person } = await api.post('/auth/login', {
    host: serverHost,
    username,
    password,
    device: { id: deviceId, name: adapters.deviceName }
  });
  return {
    account: { ...person, serverHost, serverPort, serverUrl, deviceId },
    secrets: { password, token, sip: JSON.stringify(sip) }
  };
};

/** The account goes last: it is what marks the device as signed in. */
export const saveLogin = async ({ secrets, storage }, login) => {
  for (const name of SECRET_NAMES) await secrets.set(name, login.secrets[name]);
  await storage.set(ACCOUNT_KEY, login.account);
};

export const savedAccount = storage => storage.get(ACCOUNT_KEY);
