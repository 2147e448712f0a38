import { startEchoPhone } from './echoPhone.js';

/** Signs a colleague in, so that one window is enough to try Jarang. */
export const startColleague = async (serverUrl, { username, password }) => {
  const response = await fetch(`${serverUrl}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      username,
      password,
      device: { id: 'echo', name: 'Echo' }
    })
  });
  // A developer may have disabled her while trying the admin command.
  if (!response.ok) return { close: () => {} };
  const phone = startEchoPhone(await response.json());
  return { close: phone.unregister };
};
