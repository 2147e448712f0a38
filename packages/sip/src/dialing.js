import { reasonForStatus } from './endReasons.js';

/** An outgoing call's INVITE, until it is answered or refused. */
export const createDialing = ({ session, record, media, party, end }) => {
  let request = null;
  let earlyDialog = null;

  const onProgress = ({ message, session: dialog }) => {
    party.noteName(message);
    record.update({ state: 'ringing' });
    if (!message.body) return;
    earlyDialog = dialog;
    // Without early media our own ringback plays, and the call goes on.
    media.playEarly(message.body).then(
      () => record.update({ state: 'ringing', earlyMedia: true }),
      () => {}
    );
  };

  const requestDelegate = {
    onProgress,
    onAccept: ({ message }) => party.noteName(message),
    onRedirect: () => end('unavailable'),
    onReject: ({ message }) => end(reasonForStatus(message.statusCode))
  };

  // sip.js answers the challenge to an INVITE that it has cancelled, and would
  // leave the new one ringing.
  const cancelNextTry = () => {
    let cancelledSequence = request.message.cseq;
    const cancel = ({ message }) => {
      if (message.cseq <= cancelledSequence) return;
      cancelledSequence = message.cseq;
      request.cancel();
    };
    request.delegate = {
      ...request.delegate,
      onTrying: cancel,
      onProgress: cancel
    };
  };

  return {
    earlyDialog: () => earlyDialog,
    dial: async () => {
      try {
        request = await session.invite({ requestDelegate });
      } catch {
        end('media_failed');
      }
    },
    cancel: async () => {
      await session.cancel();
      if (request) cancelNextTry();
    }
  };
};
