import { PRESENCE_EVENTS } from '@jarang/shared/presence.js';

/** Not Object.fromEntries, for which V8 makes a class of each set of ids. */
export const describeStates = entries => {
  const states = Object.create(null);
  for (const [userId, state] of entries) states[userId] = state;
  return { states };
};

/** Which sockets follow whom. */
export const createFollowers = () => {
  const followersOf = new Map();
  const followedBy = new WeakMap();

  return {
    follow: (socket, userIds) => {
      for (const userId of followedBy.get(socket) ?? []) {
        const followers = followersOf.get(userId);
        followers?.delete(socket);
        if (followers?.size === 0) followersOf.delete(userId);
      }
      followedBy.set(socket, userIds);
      for (const userId of userIds) {
        followersOf.set(
          userId,
          (followersOf.get(userId) ?? new Set()).add(socket)
        );
      }
    },

    /** Each socket gets one event, however many of its people changed. */
    tell: changed => {
      const news = new Map();
      for (const entry of changed) {
        for (const socket of followersOf.get(entry[0]) ?? []) {
          if (news.has(socket)) news.get(socket).push(entry);
          else news.set(socket, [entry]);
        }
      }
      for (const [socket, entries] of news) {
        socket.emit(PRESENCE_EVENTS.changed, describeStates(entries));
      }
    }
  };
};
