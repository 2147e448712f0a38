import { Refusal } from '@jarang/shared/errors.js';

const ACCOUNT_KEY = 'profile';

/** No password goes to an address that is not a working Jarang server. */
export const openServer = async ({ createApi }, baseUrl) => {
  const api = createApi({ baseUrl });
  const health = await api.get('/health');
  if (health?.product !== 'jarang') throw new Refusal('unreachable');
  return api;
};

/** Signs in, and gives the account and its secrets without storing them. */
export const logIn = async (adapters, details) => {
  const { serverHost, serverPort, serverUrl, deviceId, password } = details;
  const api = await openServer(adapters, serverUrl);
  const { token, sip, ...person } = await api.post('/auth/login', {
    host: serverHost,
    username: details.username,
    password,
    device: { id: deviceId, name: adapters.deviceName }
  });
  return {
    account: { ...person, serverHost, serverPort, serverUrl, deviceId },
    secrets: { password, token, sip: JSON.stringify(sip) }
  };
};

export const logOut = ({ createApi }, { serverUrl }, token) =>
  createApi({ baseUrl: serverUrl, getToken: () => token }).post('/auth/logout');

export const savedAccount = storage => storage.get(ACCOUNT_KEY);

export const saveAccount = (storage, account) =>
  storage.set(ACCOUNT_KEY, account);

/** The account goes last: it is what marks the device as signed in. */
export const saveLogin = async ({ secrets, storage }, login) => {
  for (const [name, text] of Object.entries(login.secrets)) {
    await secrets.set(name, text);
  }
  await saveAccount(storage, login.account);
};
