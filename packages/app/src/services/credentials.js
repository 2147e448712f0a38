import { Refusal } from '@jarang/shared/errors.js';

import { logIn, saveLogin } from './login';

const FINAL_REFUSALS = [
  'wrong_credentials',
  'account_disabled',
  'device_revoked'
];

/** A session's token and SIP details, renewed by the stored password. */
export const openCredentials = ({
  adapters,
  storage,
  account,
  onRenewed,
  onShutOut
}) => {
  const { secrets } = adapters;
  let token = null;
  let renewal = null;
  let saving = null;
  let isOpen = true;

  const logInAgain = async () => {
    if (!isOpen) throw new Refusal('invalid_token');
    const password = await secrets.get('password');
    const login = await logIn(adapters, { ...account, password }).catch(
      error => {
        if (FINAL_REFUSALS.includes(error.code)) onShutOut(error);
        throw error;
      }
    );
    if (!isOpen) return;
    token = login.secrets.token;
    saving = saveLogin({ secrets, storage }, login);
    await saving;
    onRenewed(login.account);
  };

  return {
    getToken: async () => (token ??= await secrets.get('token')),
    getSip: async () => JSON.parse(await secrets.get('sip')),
    renew: () =>
      (renewal ??= logInAgain().finally(() => {
        renewal = null;
      })),
    close: async () => {
      isOpen = false;
      await saving?.catch(() => {});
    }
  };
};
