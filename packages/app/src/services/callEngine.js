/**
 * The call engine interface. An entry point hands an engine in.
 *
 * register(details)   Registers and stays registered. `details` are the login
 *                     reply's `sip`, with `displayName` and `deviceId`. New
 *                     details wait for the end of the calls in progress.
 * unregister()        Ends every call and leaves the PBX.
 * checkConnection({ hasNetworkChanged })
 *                     Tests the connection, and registers if that is overdue.
 *                     After a network change it takes a new socket at once.
 * wake()              A call waits at the gateway: registers at once, on a new
 *                     socket unless a call is using this one.
 * prepareCall()       The user is typing a number. Opens no microphone.
 * call(number)        Gives the call's id, or throws a Refusal.
 * answer(id), mute(id, muted), sendDtmf(id, tones)
 * hold(id, isHeld)    Resolves once the other side agrees, or rejects with
 *                     `hold_failed`. Calling, answering and resuming hold the
 *                     other call at once, whether or not its far end agrees.
 * transfer(id, { mode: 'blind', number })
 * transfer(id, { mode: 'attended', targetCallId })
 *                     Resolves when the PBX confirms. Otherwise it gives the
 *                     call back as it was, and rejects with an end reason: the
 *                     call's own, if that ended meanwhile.
 * hangup(id)          Cancels, declines or ends.
 * tapAudio(id, listener)
 *                     Sends `{ side, samples, sampleRate }` for the sides
 *                     `local` and `remote`. Gives the function that stops it.
 * setDoNotDisturb(isOn)
 * setAudioOutput(deviceId)   Does something only in a browser.
 * on(event, listener) Gives the function that unsubscribes.
 *
 * Events carry plain data. A call is as `describeNewCall` gives it, and its id
 * is its SIP Call-ID.
 *
 * registration        { state, reason }
 * incoming            A call that has started to ring here.
 * callState           A call that changed, or that someone's transfer brought.
 *                     The last has the state `ended`, and is the only one for
 *                     a call refused unseen (`do_not_disturb`, `line_busy`).
 * voicemail           { isWaiting, newCount, mailbox }
 */
const METHODS = [
  'register',
  'unregister',
  'checkConnection',
  'wake',
  'prepareCall',
  'call',
  'answer',
  'mute',
  'sendDtmf',
  'hold',
  'transfer',
  'hangup',
  'tapAudio',
  'setDoNotDisturb',
  'setAudioOutput',
  'on'
];

export const checkCallEngine = engine => {
  const missing = METHODS.filter(name => typeof engine[name] !== 'function');
  if (missing.length > 0) {
    throw new Error(`The call engine lacks ${missing.join(', ')}`);
  }
};
