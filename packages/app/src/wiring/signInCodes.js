import { serverUrlFor } from '../rules/serverAddress';
import { openServer } from '../services/login';

export const wireSignInCodes = ({ adapters, preferences }) => {
  const post = async (address, path, body) =>
    (await openServer(adapters, serverUrlFor(address))).post(path, body);

  return {
    requestCode: ({ address, username }) =>
      post(address, '/auth/code', {
        username,
        language: preferences.getState().language
      }),
    redeemCode: ({ address, username, code, password }) =>
      post(address, '/auth/password', { username, code, password })
  };
};
