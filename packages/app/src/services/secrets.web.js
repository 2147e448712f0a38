import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('jarang-secrets', 'values');
const CIPHER = 'AES-GCM';

/** Each secret has a key of its own, which scripts can use but never read. */
export const secrets = {
  get: async name => {
    const sealed = await get(name, store);
    if (!sealed) return null;
    const { key, iv, body } = sealed;
    const bytes = await crypto.subtle.decrypt({ name: CIPHER, iv }, key, body);
    return new TextDecoder().decode(bytes);
  },

  set: async (name, text) => {
    const key = await crypto.subtle.generateKey(
      { name: CIPHER, length: 256 },
      false,
      ['encrypt', 'decrypt']
    );
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const bytes = new TextEncoder().encode(text);
    const body = await crypto.subtle.encrypt({ name: CIPHER, iv }, key, bytes);
    await set(name, { key, iv, body }, store);
  },

  remove: name => del(name, store)
};
