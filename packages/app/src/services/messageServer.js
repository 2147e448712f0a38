import { MESSAGE_EVENTS } from '@jarang/shared/messages.js';

// Further behind than this, starting afresh is quicker.
const MOST_CATCH_UP_PAGES = 10;

/** What the app asks of the server about messages (docs/api-messages.md). */
export const createMessageServer = ({ api, realtime }) => ({
  isConnected: realtime.isConnected,

  /** Later tries go by HTTP, since the socket may be what failed. */
  send: ({ id, recipientIds, body, forwardedFromId, tries }) => {
    const message = { id, recipientIds, body, forwardedFromId };
    return tries > 1
      ? api.post('/messages', message)
      : realtime.request(MESSAGE_EVENTS.send, message);
  },

  /** Every page of changes as one, or null if the device must start afresh. */
  changesSince: async cursor => {
    let changes = { cursor, messages: [], threads: [] };
    for (let count = 0; count < MOST_CATCH_UP_PAGES; count++) {
      const page = await realtime.request(MESSAGE_EVENTS.catchUp, {
        since: changes.cursor
      });
      if (page.reset) break;
      changes = {
        ...page,
        messages: [...changes.messages, ...page.messages],
        threads: [...changes.threads, ...page.threads]
      };
      if (!page.more) return changes;
    }
    return null;
  },

  threads: query => api.get('/messages/threads', query),
  history: (threadId, before) =>
    api.get(`/messages/threads/${threadId}`, { before }),
  markRead: (threadId, upTo) =>
    realtime.request(MESSAGE_EVENTS.read, { threadId, upTo }),
  move: (id, categoryId) => api.put(`/messages/${id}`, { categoryId })
});
