import { logIn, saveLogin } from './login';

/** A session's token and SIP details, renewed by the stored password. */
export const openCredentials = ({ adapters, storage, account, onRenewed }) => {
  const { secrets } = adapters;
  let token = null;
  let renewal = null;
  let saving = null;
  let isOpen = true;

  const logInAgain = async () => {
    const password = await secrets.get('password');
    const login = await logIn(adapters, { ...account, password });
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
