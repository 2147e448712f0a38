import { createVoicemail } from '../store/voicemail';

export const wireVoicemail = (session, { adapters }) => {
  const voicemail = createVoicemail();
  const numberFor = mailbox =>
    session.account.getState().dialPlan.voicemailNumber ?? mailbox;

  session.onClose(
    session.account.subscribe(
      account => account.extension,
      () => voicemail.setState(voicemail.getInitialState())
    ),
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
