import { numberFault } from '@jarang/shared/numbers.js';

import { createVoicemail } from '../store/voicemail';

// Asterisk names its mailbox "asterisk" unless told otherwise.
const FREEPBX_MAILBOX = '*97';

export const wireVoicemail = (session, { adapters }) => {
  const voicemail = createVoicemail();
  const numberFor = mailbox =>
    session.account.getState().dialPlan.voicemailNumber ??
    (numberFault(mailbox ?? '') ? FREEPBX_MAILBOX : mailbox);

  session.onClose(
    adapters.callEngine.on('voicemail', ({ isWaiting, newCount, mailbox }) =>
      voicemail.setState({
        isOffered: true,
        isWaiting,
        newCount,
        number: numberFor(mailbox)
      })
    )
  );
  return { voicemail };
};
