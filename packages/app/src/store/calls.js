import { isConnected } from '@jarang/shared/calls.js';
import { Refusal } from '@jarang/shared/errors.js';
import { numberFault, stripNumber } from '@jarang/shared/numbers.js';
import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { sessionHook } from '../context';
import { routeNumber } from '../rules/dialPlan';

/** The calls in progress. Only the engine's events change their states. */
export const createCalls = ({
  engine,
  microphone,
  getDialPlan,
  newId,
  onEnded,
  onFailure
}) =>
  createStore(
    subscribeWithSelector((set, get) => {
      // The PBX gets the outside-line prefix; the user sees what they dialled.
      const dialledAs = new Map();

      const hasMicrophone = async () => {
        if (get().microphoneAccess !== 'granted') {
          set({ microphoneAccess: await microphone.request() });
        }
        return get().microphoneAccess === 'granted';
      };

      const placeCall = async text => {
        const number = stripNumber(text);
        const fault = numberFault(number);
        if (fault) throw new Refusal(fault);
        if (!(await hasMicrophone())) return null;
        const routed = routeNumber(number, getDialPlan());
        if (routed !== number) dialledAs.set(routed, number);
        return engine.call(routed);
      };

      return {
        calls: [],
        // unknown, granted, denied or missing
        microphoneAccess: 'unknown',
        openMicrophoneSettings: microphone.openSettings,

        /** Gives the call's id, or nothing if the user was told why not. */
        dial: text => placeCall(text).catch(onFailure),
        answer: async id => {
          if (await hasMicrophone()) await engine.answer(id);
        },
        mute: engine.mute,
        hangup: engine.hangup,

        recheckMicrophone: async () => {
          if (await microphone.isGranted()) {
            set({ microphoneAccess: 'granted' });
          }
        },

        follow: reported => {
          const { calls } = get();
          const known = calls.find(call => call.id === reported.id);
          const now = Date.now();
          const call = {
            ...(known ?? { recordId: newId(), startedAt: now }),
            ...reported,
            remoteNumber:
              dialledAs.get(reported.remoteNumber) ?? reported.remoteNumber,
            answeredAt:
              known?.answeredAt ?? (isConnected(reported) ? now : null)
          };
          if (call.state !== 'ended') {
            return set({
              calls: known
                ? calls.map(other => (other === known ? call : other))
                : [...calls, call]
            });
          }
          set({ calls: calls.filter(other => other !== known) });
          if (call.endReason === 'microphone') {
            set({ microphoneAccess: 'unknown' });
          }
          dialledAs.delete(reported.remoteNumber);
          onEnded({ ...call, endedAt: now });
        }
      };
    })
  );

export const useCalls = sessionHook('calls');
