import { isConnected } from '@jarang/shared/calls.js';
import { Refusal } from '@jarang/shared/errors.js';
import { numberFault, stripNumber } from '@jarang/shared/numbers.js';
import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { routeNumber } from '../rules/dialPlan';
import { sessionHook } from '../storeHooks';

const checkedNumber = text => {
  const number = stripNumber(text);
  const fault = numberFault(number);
  if (fault) throw new Refusal(fault);
  return number;
};

/** An action that never rejects: `onFailure` tells the user instead. */
const telling =
  (onFailure, action) =>
  async (...args) => {
    try {
      return await action(...args);
    } catch (error) {
      onFailure(error);
    }
  };

/** Dialling or accepting opens the call screen; resuming only turns it. */
const screenAfter = (before, call) => {
  if (call.state === 'incoming' || call.state === before?.state) return {};
  if (!before || before.state === 'incoming') {
    return { frontId: call.id, isScreenShown: true };
  }
  return call.state === 'active' ? { frontId: call.id } : {};
};

/** The calls in progress. Only the engine's events change their states. */
export const createCalls = ({
  engine,
  microphone,
  getDialPlan,
  newId,
  onEnded,
  onFailure,
  onNoMicrophone,
  onTransferFailure
}) =>
  createStore(
    subscribeWithSelector((set, get) => {
      // The PBX gets the outside-line prefix; the user sees what they dialled.
      const dialledAs = new Map();

      const find = id => get().calls.find(call => call.id === id);
      const changed = (id, changes) =>
        get().calls.map(call =>
          call.id === id ? { ...call, ...changes } : call
        );

      const hasMicrophone = async () => {
        if (get().microphoneAccess !== 'granted') {
          set({ microphoneAccess: await microphone.request() });
        }
        return get().microphoneAccess === 'granted';
      };

      const placeCall = async text => {
        const number = checkedNumber(text);
        if (!(await hasMicrophone())) return onNoMicrophone();
        const routed = routeNumber(number, getDialPlan());
        if (routed !== number) dialledAs.set(routed, number);
        return engine.call(routed);
      };

      const finish = call => {
        set({ calls: get().calls.filter(other => other.id !== call.id) });
        if (call.endReason === 'microphone') {
          set({ microphoneAccess: 'unknown' });
        }
        onEnded(call);
        const isGivenUp = call.endReason === 'local' || !call.answeredAt;
        if (isGivenUp && find(call.consultsFor)) {
          // A moment later, since a transfer may be what ended this call.
          Promise.resolve().then(() => get().hold(call.consultsFor, false));
        }
      };

      return {
        calls: [],
        // The call that the screen's controls act on.
        frontId: null,
        isScreenShown: true,
        // unknown, granted, denied or missing
        microphoneAccess: 'unknown',
        openMicrophoneSettings: microphone.openSettings,

        showScreen: () => set({ isScreenShown: true }),
        leaveScreen: () => set({ isScreenShown: false }),

        prepare: engine.prepareCall,
        /** Gives the call's id, or nothing if the user was told why not. */
        dial: telling(onFailure, placeCall),
        answer: telling(onFailure, async id => {
          if (await hasMicrophone()) await engine.answer(id);
        }),
        mute: engine.mute,
        hold: telling(onFailure, engine.hold),
        swapTo: id =>
          find(id).state === 'held'
            ? get().hold(id, false)
            : set({ frontId: id }),
        sendDtmf: telling(onFailure, engine.sendDtmf),
        hangup: engine.hangup,

        transferTo: telling(onTransferFailure, (id, text) =>
          engine.transfer(id, {
            mode: 'blind',
            number: routeNumber(checkedNumber(text), getDialPlan())
          })
        ),
        /** Calls a transfer's target first. Giving up resumes the caller. */
        consult: telling(onTransferFailure, async (id, text) => {
          const targetId = await placeCall(text);
          set({ calls: changed(targetId, { consultsFor: id }) });
        }),
        joinCalls: telling(onTransferFailure, (id, targetCallId) =>
          engine.transfer(id, { mode: 'attended', targetCallId })
        ),

        linkRecording: (id, recordingId) =>
          set({ calls: changed(id, { recordingId }) }),

        recheckMicrophone: async () => {
          if (await microphone.isGranted()) {
            set({ microphoneAccess: 'granted' });
          }
        },

        follow: reported => {
          const known = find(reported.id);
          const now = Date.now();
          const call = {
            ...(known ?? {
              recordId: newId(),
              startedAt: now,
              recordingId: null,
              consultsFor: null
            }),
            ...reported,
            remoteNumber:
              dialledAs.get(reported.remoteNumber) ?? reported.remoteNumber,
            answeredAt:
              known?.answeredAt ?? (isConnected(reported) ? now : null)
          };
          if (call.state === 'ended') {
            dialledAs.delete(reported.remoteNumber);
            return finish({ ...call, endedAt: now });
          }
          set({
            calls: known ? changed(call.id, call) : [...get().calls, call],
            ...screenAfter(known, call)
          });
        }
      };
    })
  );

export const useCalls = sessionHook('calls');

export const useIsInCall = () => useCalls(state => state.calls.length > 0);
