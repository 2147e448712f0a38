import { createStore } from 'zustand';

import { sessionHook } from '../storeHooks';

/** What the PBX last said of the mailbox. */
export const createVoicemail = () =>
  createStore(() => ({
    isOffered: false,
    isWaiting: false,
    newCount: 0,
    number: null
  }));

export const useVoicemail = sessionHook('voicemail');
