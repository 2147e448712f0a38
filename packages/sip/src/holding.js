import { isConnected } from '@jarang/shared/calls.js';
import { Refusal } from '@jarang/shared/errors.js';
import PQueue from 'p-queue';

/** One call's hold. It sends one re-INVITE at a time, for the latest wish. */
export const createHolding = ({ record, media, audio, reinvite }) => {
  const reinvites = new PQueue({ concurrency: 1 });
  let isWanted = false;
  let isShown = false;

  const show = isHeld => {
    isWanted = isHeld;
    isShown = isHeld;
    audio.set({ isHeld });
    if (['active', 'held'].includes(record.describe().state)) {
      record.update({ state: isHeld ? 'held' : 'active' });
    }
  };

  const ask = async isHeld => {
    if (isWanted !== isHeld) return;
    const isAgreed =
      media.isHoldAgreed() === isHeld ||
      (await reinvite({ isHeld })) === 'agreed';
    if (isWanted !== isHeld || !isConnected(record.describe())) return;
    show(isAgreed ? isHeld : isShown || media.isHoldAgreed());
    if (isShown !== isHeld) throw new Refusal('hold_failed');
  };

  const hold = isHeld => {
    isWanted = isHeld;
    if (isHeld) audio.set({ isHeld });
    return reinvites.add(() => ask(isHeld));
  };

  /** Holds at once, whatever the other side says: the user talks elsewhere. */
  const park = async () => {
    show(true);
    if (isConnected(record.describe())) await hold(true).catch(() => {});
  };

  return {
    hold,
    park,
    pickUp: () => show(false),
    onConnected: () => {
      record.update({ state: isShown ? 'held' : 'active', earlyMedia: false });
      if (isShown) park();
    },
    reconnect: () =>
      reinvites.add(() => reinvite({ isHeld: isWanted, isFresh: true }))
  };
};
