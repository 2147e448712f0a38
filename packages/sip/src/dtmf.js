import PQueue from 'p-queue';

import { finalResponse, pause } from './waiting.js';

const TONE_MS = 100;
const GAP_MS = 70;

/** Makes the function that sends keys in order, however fast they come. */
export const createDtmf = ({ record, media, getDialog }) => {
  const infos = new PQueue({ concurrency: 1 });

  const sendInfo = async tone => {
    const dialog = getDialog();
    if (!dialog || record.describe().state === 'ended') return;
    // Not dialog.info, which refuses an early dialog. RFC 6086 allows one.
    const info = dialog.createOutgoingRequestMessage('INFO', {
      body: {
        contentDisposition: 'render',
        contentType: 'application/dtmf-relay',
        content: `Signal=${tone}\r\nDuration=${TONE_MS}\r\n`
      }
    });
    // The PBX needs the tone's own time to play it on.
    await Promise.all([
      finalResponse(delegate => dialog.userAgentCore.request(info, delegate)),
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
