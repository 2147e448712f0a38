import pick from 'lodash/pick';
import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import {
  hashPin,
  isRightPin,
  PIN_WAIT_MS,
  waitLeftMs,
  WRONG_PINS_TO_WAIT,
  WRONG_PINS_TO_WIPE
} from '../rules/pinPolicy';
import { runtimeHook } from '../storeHooks';

const SECRET_NAME = 'pin';
const NO_PIN = {
  pinEnabled: false,
  pinHash: '',
  pinLength: 0,
  failedPinCount: 0,
  lockUntil: null
};

/** The PIN's part of Settings, kept in the secure store, and the lock. */
export const createLock = ({ secrets, newId, onTriesSpent }) =>
  createStore(
    subscribeWithSelector((set, get) => {
      let waitTimer = null;
      let isChecking = false;

      // A timer ends the wait, so that moving the clock does not.
      const adopt = settings => {
        clearTimeout(waitTimer);
        set(settings);
        const { lockUntil } = get();
        if (!lockUntil) return;
        const endWait = () => set({ lockUntil: null });
        waitTimer = setTimeout(endWait, waitLeftMs(lockUntil));
      };

      const store = changes => {
        const settings = pick({ ...get(), ...changes }, Object.keys(NO_PIN));
        return secrets.set(SECRET_NAME, JSON.stringify(settings));
      };

      const save = async changes => {
        await store(changes);
        adopt(changes);
      };

      const judge = async pin => {
        const failedPinCount = get().failedPinCount + 1;
        const lockUntil =
          failedPinCount === WRONG_PINS_TO_WAIT
            ? new Date(Date.now() + PIN_WAIT_MS).toISOString()
            : null;
        // Counted first, or killing the app would give a free try.
        await store({ failedPinCount, lockUntil });
        if (await isRightPin(pin, get().pinHash)) {
          await save({ failedPinCount: 0, isLocked: false });
          return true;
        }
        adopt({ failedPinCount, lockUntil });
        if (failedPinCount >= WRONG_PINS_TO_WIPE) await onTriesSpent();
        return false;
      };

      return {
        ...NO_PIN,
        isLocked: false,

        load: async () => {
          const settings = JSON.parse(await secrets.get(SECRET_NAME)) ?? NO_PIN;
          adopt({ ...settings, isLocked: settings.pinEnabled });
        },
        engage: () => set({ isLocked: get().pinEnabled }),

        /** Gives whether the PIN is right, and unlocks if so. */
        tryPin: async pin => {
          if (isChecking || get().lockUntil) return false;
          isChecking = true;
          return judge(pin).finally(() => {
            isChecking = false;
          });
        },

        /** For someone who has just given the account's password. */
        admit: () =>
          save({ failedPinCount: 0, lockUntil: null, isLocked: false }),

        setPin: async pin =>
          save({
            pinEnabled: true,
            pinHash: await hashPin(pin, newId()),
            pinLength: pin.length
          }),
        removePin: () => save(NO_PIN)
      };
    })
  );

export const useLock = runtimeHook('lock');
