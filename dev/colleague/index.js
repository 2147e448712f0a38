import { startEchoPhone } from './echoPhone.js';
import { startReplying } from './replies.js';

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
  if (!response.ok) return;
  const login = await response.json();
  startEchoPhone(login);
  startReplying(serverUrl, login);
};
