/** The line and its calls, in the words that the system shows outside the app. */
export const describePhone = ({ account, calls, nameCaller, t }) => ({
  calls: calls.map(call => ({
    id: call.id,
    uuid: call.recordId,
    state: call.state,
    stateWord: t(`calls.states.${call.state}`),
    muted: call.muted,
    number: call.remoteNumber,
    name: nameCaller(call) || call.remoteNumber || t('calls.unknownCaller')
  })),
  words: {
    accept: t('calls.accept'),
    decline: t('calls.decline'),
    end: t('calls.end'),
    extension: t('telephony.extension', { extension: account.extension }),
    lineState: t(
      account.registrationState === 'registered'
        ? 'telephony.ready'
        : 'telephony.notReady'
    ),
    lineChannel: t('telephony.channels.line'),
    ringChannel: t('telephony.channels.ring')
  }
});
