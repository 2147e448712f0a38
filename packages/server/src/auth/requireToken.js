import { authenticate } from './tokens.js';

/** Sets `request.user` from the Authorization header, or refuses. */
export const requireToken =
  ({ db }) =>
  async (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.get('authorization'))?.[1];
    request.user = await authenticate(db, token);
    next();
  };
