import { Refusal } from '@jarang/shared/errors.js';
import { SENT_ID, messageSchema, threadIdOf } from '@jarang/shared/messages.js';
import PQueue from 'p-queue';
import pRetry from 'p-retry';
import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { sessionHook } from '../storeHooks';

const TRIES = 3;
// 5 s and then 15 s, which outlasts a restart of the server or its database.
const WAITS = { minTimeout: 5000, factor: 3, unref: true };

const isWorthRetrying = ({ error: { status } }) =>
  !status || status === 429 || status >= 500;

/**
 * The user's Messages that the mailbox does not hold yet, in the order of
 * writing. Each is stored before it is sent, and sent after the one before it.
 */
export const createOutbox = ({
  server,
  whenOnline,
  rows,
  userId,
  newId,
  onSent,
  onFailure
}) =>
  createStore(
    subscribeWithSelector((set, get) => {
      const turns = new PQueue({ concurrency: 1 });
      let lastPosition = 0;

      const find = id => get().messages.find(message => message.id === id);

      const show = (id, changes) =>
        set({
          messages: get().messages.map(message =>
            message.id === id ? { ...message, ...changes } : message
          )
        });

      // The text is on the disk already, so a full one must not stop sending.
      const update = async (id, changes) => {
        show(id, changes);
        if (find(id)) await rows.put(find(id)).catch(console.warn);
      };

      const tryOnce = async id => {
        await whenOnline();
        // Catching up may have shown that an earlier try got through.
        if (!find(id)) return;
        update(id, { tries: find(id).tries + 1 });
        const { step, ...message } = await server.send(find(id));
        show(id, { state: 'sent' });
        onSent(message, step);
      };

      const deliver = ({ id, tries }) =>
        turns.add(() =>
          pRetry(() => tryOnce(id), {
            ...WAITS,
            retries: Math.max(0, TRIES - tries - 1),
            shouldRetry: isWorthRetrying
          }).catch(error => {
            if (find(id)) onFailure(error);
            return update(id, { state: 'failed' });
          })
        );

      const enqueue = messages => {
        set({ messages: [...get().messages, ...messages] });
        messages.filter(({ state }) => state === 'sending').forEach(deliver);
      };

      const queued = message => ({
        ...message,
        state: 'sending',
        sentAt: new Date().toISOString(),
        position: ++lastPosition,
        tries: 0
      });

      const loaded = rows.load().then(stored => {
        stored.sort((a, b) => a.position - b.position);
        lastPosition = stored.at(-1)?.position ?? 0;
        enqueue(stored);
      }, onFailure);

      const add = async content => {
        await loaded;
        const message = queued({
          id: newId(),
          threadId: threadIdOf([userId, ...content.recipientIds]),
          senderId: userId,
          read: true,
          categoryId: SENT_ID,
          forwardedFromId: null,
          originalSenderId: null,
          ...content
        });
        if (!messageSchema.isValidSync(message)) {
          throw new Refusal('invalid_request');
        }
        await rows.put(message);
        enqueue([message]);
      };

      return {
        messages: [],

        /** Resolves once the message is safe on the device. */
        send: (recipientIds, body) => add({ recipientIds, body }),

        forward: (original, recipientIds) =>
          Promise.all(
            recipientIds.map(recipientId =>
              add({
                recipientIds: [recipientId],
                body: original.body,
                forwardedFromId: original.id,
                originalSenderId: original.originalSenderId ?? original.senderId
              })
            )
          ),

        retry: id => {
          if (find(id)?.state !== 'failed') return;
          const message = queued(find(id));
          set({ messages: get().messages.filter(other => other.id !== id) });
          rows.put(message).catch(console.warn);
          enqueue([message]);
        },

        /** Takes out messages that the server has, or that the user gave up. */
        remove: messages => {
          const ids = messages.map(({ id }) => id).filter(find);
          if (ids.length === 0) return;
          set({
            messages: get().messages.filter(({ id }) => !ids.includes(id))
          });
          for (const id of ids) rows.remove(id).catch(console.warn);
        }
      };
    })
  );

export const useOutbox = sessionHook('outbox');
