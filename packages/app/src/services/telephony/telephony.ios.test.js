import { createAudioPlayer } from 'expo-audio';
import capture from 'expo-screen-capture/build/ExpoScreenCapture';

import { standInFor } from '../../../../../test/native/nativeModules';
import { launchPhone, settle } from '../../../../../test/native/systemPhone';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn()
  }))
}));

const audio = standInFor('InCallManager');
const callKit = standInFor('RNCallKeep');
const webRtc = standInFor('WebRTCModule');
standInFor('LivekitReactNativeModule');

const send = (event, payload) => {
  callKit.emit(`RNCallKeep${event}`, payload);
  return settle();
};

// CallKit performs a request of ours later, and reports it as the user's.
const echo = (method, event, describe) =>
  callKit[method].mockImplementation((callUUID, value) => {
    setTimeout(() =>
      callKit.emit(`RNCallKeep${event}`, { callUUID, ...describe?.(value) })
    );
  });
echo('startCall', 'DidReceiveStartCallAction');
echo('answerIncomingCall', 'PerformAnswerCallAction');
echo('setMutedCall', 'DidPerformSetMutedCallAction', muted => ({ muted }));
echo('setOnHold', 'DidToggleHoldAction', hold => ({ hold }));

const hearThrough = current =>
  callKit.getAudioRoutes.mockResolvedValue(
    [
      { type: 'Speaker', name: 'Speaker' },
      { type: 'Phone', name: 'iPhone Microphone' },
      { type: 'Bluetooth', name: 'Desk headset' }
    ].map(port => ({ ...port, selected: port.type === current }))
  );

const ringingUuid = () => callKit.displayIncomingCall.mock.lastCall[0];
const isEngineOn = () =>
  webRtc.audioDeviceModuleSetEngineAvailability.mock.lastCall[0]
    .isInputAvailable;

beforeEach(() => hearThrough('Phone'));
afterEach(() => send('DidDeactivateAudioSession'));

describe('CallKit', () => {
  test('rings alone, and its keys work the call', async () => {
    const phone = await launchPhone();
    await send('DidActivateAudioSession');
    await phone.ring();
    const callUUID = ringingUuid();
    expect(callKit.displayIncomingCall.mock.calls).toEqual([
      expect.arrayContaining(['2045', expect.stringContaining('Dilnoza')])
    ]);
    expect(callKit.setup.mock.lastCall[0].includesCallsInRecents).toBe(false);
    expect(createAudioPlayer).not.toHaveBeenCalled();

    await send('PerformAnswerCallAction', { callUUID });
    await send('DidPerformSetMutedCallAction', { callUUID, muted: true });
    await send('DidPerformDTMFAction', { callUUID, digits: '5' });
    expect(phone.calls()).toMatchObject([{ state: 'active', muted: true }]);
    expect(phone.exchange.tonesHeardBy('2045')).toBe('5');

    await send('PerformEndCallAction', { callUUID });
    expect(phone.calls()).toEqual([]);
    expect(callKit.answerIncomingCall).not.toHaveBeenCalled();
    expect(callKit.setMutedCall).not.toHaveBeenCalled();
    expect(callKit.reportEndCallWithUUID).not.toHaveBeenCalled();
  });

  test('hears once of what the user does in the app', async () => {
    const phone = await launchPhone();
    const id = await phone.talk();
    await phone.act('mute', id, true);
    await phone.act('hold', id, true);
    await phone.act('hangup', id);

    const uuid = ringingUuid();
    expect(callKit.answerIncomingCall.mock.calls).toEqual([[uuid]]);
    expect(callKit.setMutedCall.mock.calls).toEqual([[uuid, true]]);
    expect(callKit.setOnHold.mock.calls).toEqual([[uuid, true]]);
    expect(callKit.reportEndCallWithUUID.mock.calls).toEqual([[uuid, 2]]);
  });

  test('cannot open the microphone with a late echo', async () => {
    const phone = await launchPhone();
    const id = await phone.talk();
    const { mute } = phone.session.calls.getState();
    for (const muted of [true, false, true]) await mute(id, muted);
    const onChange = jest.fn();
    phone.session.calls.subscribe(state => state.calls[0]?.muted, onChange);
    await settle();
    expect(callKit.setMutedCall).toHaveBeenCalledTimes(3);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('follows an outgoing call from dialling to sign-out', async () => {
    const phone = await launchPhone();
    const id = await phone.act('dial', '2045');
    const [uuid, handle] = callKit.startCall.mock.lastCall;
    expect(handle).toBe('2045');
    expect(callKit.reportConnectedOutgoingCallWithUUID).not.toHaveBeenCalled();

    await phone.phones.dilnoza.answer(id);
    await settle();
    expect(callKit.reportConnectedOutgoingCallWithUUID.mock.calls).toEqual([
      [uuid]
    ]);
    await phone.runtime.signOut();
    expect(callKit.reportEndCallWithUUID.mock.calls).toEqual([[uuid, 2]]);
  });

  test('holds the call while the user takes a mobile call', async () => {
    const phone = await launchPhone();
    await phone.talk();
    const callUUID = ringingUuid();
    await send('DidToggleHoldAction', { callUUID, hold: true });
    await send('DidDeactivateAudioSession');
    expect(phone.calls()).toMatchObject([{ state: 'held' }]);
    expect(isEngineOn()).toBe(false);

    await send('DidToggleHoldAction', { callUUID, hold: false });
    await send('DidActivateAudioSession');
    expect(phone.calls()).toMatchObject([{ state: 'active' }]);
    expect(isEngineOn()).toBe(true);
    expect(webRtc.audioSessionDidActivate).toHaveBeenCalledTimes(1);
    expect(callKit.setOnHold).not.toHaveBeenCalled();
  });

  test('still gives audio to a call that a Focus kept it from ringing', async () => {
    const phone = await launchPhone();
    const id = await phone.ring();
    await send('DidDisplayIncomingCall', {
      callUUID: ringingUuid(),
      errorCode: 'FilteredByDoNotDisturb'
    });
    await phone.act('answer', id);
    expect(callKit.displayIncomingCall).toHaveBeenCalledTimes(1);
    expect(callKit.startCall).toHaveBeenCalledTimes(1);
    expect(callKit.reportConnectedOutgoingCallWithUUID).toHaveBeenCalled();
  });

  test('rings only in the foreground when the toggle for calls is off', async () => {
    const phone = await launchPhone();
    phone.runtime.preferences.getState().choose({ notifyCalls: false });
    await phone.setInView(false);
    await phone.ring();
    expect(callKit.displayIncomingCall).not.toHaveBeenCalled();
    await phone.setInView(true);
    expect(callKit.displayIncomingCall).toHaveBeenCalledTimes(1);
  });

  test('ends our calls when it forgets its own', async () => {
    const phone = await launchPhone();
    await phone.talk();
    await send('ProviderReset');
    expect(phone.calls()).toEqual([]);
  });
});

describe('call audio', () => {
  test('sounds the ringback within the session that CallKit activates', async () => {
    const phone = await launchPhone();
    const id = await phone.act('dial', '2045');
    expect(createAudioPlayer).not.toHaveBeenCalled();

    await send('DidActivateAudioSession');
    const player = createAudioPlayer.mock.results[0].value;
    expect(player.play).toHaveBeenCalled();
    await phone.phones.dilnoza.answer(id);
    await settle();
    expect(player.pause).toHaveBeenCalled();
    expect(createAudioPlayer.mock.calls).toEqual([
      [expect.anything(), { keepAudioSessionActive: true }]
    ]);
  });

  test('blanks the screen at the ear only on the earpiece', async () => {
    const { session, talk } = await launchPhone();
    await talk();
    await send('DidActivateAudioSession');
    const { routes, select } = session.audioRoute.getState();
    expect(routes).toMatchObject([
      { kind: 'speaker', name: null },
      { kind: 'earpiece', name: null },
      { kind: 'bluetooth', name: 'Desk headset' }
    ]);
    expect(audio.startProximitySensor).toHaveBeenCalled();

    hearThrough('Speaker');
    await select(routes[0].id);
    await send('DidChangeAudioRoute');
    expect(session.audioRoute.getState().currentId).toBe(routes[0].id);
    expect(audio.stopProximitySensor).toHaveBeenCalled();

    await select(routes[2].id);
    expect(audio.setForceSpeakerphoneOn.mock.calls).toEqual([[1], [-1]]);
    expect(callKit.setAudioRoute).toHaveBeenLastCalledWith('', 'Desk headset');
  });
});

test('a PIN covers the preview, until it is turned off', async () => {
  const phone = await launchPhone();
  phone.runtime.lock.setState({ pinEnabled: true });
  await phone.setInView(true);
  expect(capture.enableAppSwitcherProtection.mock.calls).toEqual([[1]]);
  phone.runtime.lock.setState({ pinEnabled: false });
  expect(capture.disableAppSwitcherProtection).toHaveBeenCalledTimes(1);
});
