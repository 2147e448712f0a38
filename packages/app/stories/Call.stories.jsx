import { afterPressing, afterSearching, scene, settle } from './scenes';
import { Navigation } from '../src/Navigation';

export default { title: 'Screens/Call', component: Navigation };

/** A call with Dilnoza, and what happens `next` in it. */
const inCall = next =>
  scene(async world => {
    const calls = world.session.calls.getState();
    const id = world.phones.dilnoza.call('2040');
    await calls.answer(id);
    await next?.({ ...world, calls, id });
  });

const onNetwork = fields =>
  inCall(({ exchange }) => exchange.changeCalls('2040', fields));

const record = ({ session, id }) => session.recorder.getState().start(id);

export const Incoming = scene(({ phones }) => phones.dilnoza.call('2040'));

const incomingFrom = party =>
  scene(async ({ phones, exchange }) => {
    phones.dilnoza.call('2040');
    await settle();
    exchange.changeCalls('2040', party);
  });

export const IncomingLongName = incomingFrom({ remoteNumber: '2118' });
export const IncomingFromOutside = incomingFrom({
  remoteNumber: '+998710000001',
  remoteName: null
});

export const Ringing = scene(({ session }) =>
  session.calls.getState().dial('2045')
);

export const Active = inCall();
export const LongName = onNetwork({ remoteNumber: '2118' });
export const Muted = inCall(({ calls, id }) => calls.mute(id, true));
export const Held = inCall(({ calls, id }) => calls.hold(id, true));
export const HeldByThem = inCall(({ phones, id }) =>
  phones.dilnoza.hold(id, true)
);
export const Tones = afterPressing(Active, 'common.tabs.Keypad');
export const Minimised = inCall(({ calls }) => calls.leaveScreen());

export const Recording = inCall(record);
export const RecordingPaused = inCall(async world => {
  await record(world);
  await world.calls.hold(world.id, true);
});
export const RecordingRefused = inCall(world => {
  world.adapters.recordingFiles.capacity = 0;
  return record(world);
});

export const Reconnecting = onNetwork({ reconnecting: true });
export const WeakConnection = onNetwork({ quality: 'weak' });
export const NoAudio = onNetwork({ quality: 'silent' });

export const Waiting = inCall(({ phones }) => phones.olga.call('2040'));
export const TwoCalls = inCall(({ calls, phones }) =>
  calls.answer(phones.olga.call('2040'))
);

export const TransferPicker = afterPressing(Active, 'calls.transfer.title');
export const TransferToNumber = afterSearching(TransferPicker, '204');
export const TransferOfTwo = afterPressing(TwoCalls, 'calls.transfer.title');
export const Transferring = inCall(({ calls, id }) => {
  calls.transferTo(id, '2042');
});
export const TransferFailed = inCall(({ calls, id }) =>
  calls.transferTo(id, '2999')
);
export const Consulting = inCall(({ calls, id, phones }) => {
  phones.olga.on('incoming', call => phones.olga.answer(call.id));
  return calls.consult(id, '2042');
});
