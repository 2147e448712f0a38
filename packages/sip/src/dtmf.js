import { isConnected } from '@jarang/shared/calls.js';
import PQueue from 'p-queue';

import { finalResponse, pause } from './waiting.js';

const TONE_MS = 100;
const GAP_MS = 70;

/** Makes the function that sends keys in order, however fast they come. */
export const createDtmf = ({ session, record, media }) => {
  const infos = new PQueue({ concurrency: 1 });

  const sendInfo = async tone => {
    if (!isConnected(record.describe())) return;
    const body = {
      contentDisposition: 'render',
      contentType: 'application/dtmf-relay',
      content: `Signal=${tone}\r\nDuration=${TONE_MS}\r\n`
    };
    // The PBX needs the tone's own time to play it on.
    await Promise.all([
      finalResponse(delegate => session.dialog.info(delegate, { body })),
      pause(TONE_MS + GAP_MS)
    ]);
  };

  return tones => {
    const sender = infos.pending === 0 && media.peer().dtmfSender();
    // insertDTMF replaces the tones that still wait.
    if (sender) sender.insertDTMF(sender.toneBuffer + tones, TONE_MS, GAP_MS);
    else for (const tone of tones) infos.add(() => sendInfo(tone));
  };
};
