import { Refusal } from '@jarang/shared/errors.js';

import { people, sipDetailsOf } from './people.js';

export const LOGIN = { username: 'aziz', password: 'samarqand-2040' };

export const scriptAccount = ({ server }) => {
  server.answers['POST /auth/logout'] = () => {};
  server.answers['POST /auth/login'] = ({ username, password }) => {
    if (username !== LOGIN.username || password !== LOGIN.password) {
      throw new Refusal('wrong_credentials', 'Wrong', { status: 401 });
    }
    return {
      token: 'scripted-token',
      id: people.aziz.id,
      username,
      displayName: people.aziz.fullName,
      extension: people.aziz.extension,
      dialPlan: { country: 'UZ', outsideLinePrefix: '', voicemailNumber: null },
      sip: sipDetailsOf(people.aziz)
    };
  };
};
