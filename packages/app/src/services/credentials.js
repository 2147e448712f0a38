import { Refusal } from '@jarang/shared/errors.js';

import { logIn, saveLogin } from './login';

const FINAL_REFUSALS = [
  'wrong_credentials',
  'account_disabled',
  'device_revoked'
];

/** A session's token and SIP details, and the ways to get newer ones. */
export const openCredentials = ({
  adapters,
  storage,
  account,
  fetchAccount,
  onChange,
  onShutOut
}) => {
  const { secrets } = adapters;
  let token = null;
  let renewal = null;
  let saving = null;
  let isOpen = true;

  const keep = async login => {
    if (!isOpen) return;
    token = login.secrets.token ?? token;
    saving = saveLogin({ secrets, storage }, login);
    await saving;
    onChange(login.account);
  };

  const logInAgain = async () => {
    if (!isOpen) throw new Refusal('invalid_token');
    const password = await secrets.get('password');
    await keep(await logIn(adapters, { ...account, password }));
  };

  const renew = async () => {
    try {
      await logInAgain();
      renewal = null;
    } catch (error) {
      // A final answer is remembered: asking again would count as guessing.
      if (FINAL_REFUSALS.includes(error.code)) onShutOut(error);
      else renewal = null;
      throw error;
    }
  };

  return {
    getToken: async () => (token ??= await secrets.get('token')),
    getSip: async () => JSON.parse(await secrets.get('sip')),

    /** Signs in again with the stored password. */
    renew: () => (renewal ??= renew()),

    /** Fetches the account's details, by the token. */
    refresh: async () => {
      const { sip, ...person } = await fetchAccount();
      await keep({
        account: { ...account, ...person },
        secrets: { sip: JSON.stringify(sip) }
      });
    },

    close: async () => {
      isOpen = false;
      await saving?.catch(() => {});
    }
  };
};
