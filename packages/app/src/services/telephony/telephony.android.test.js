import capture from 'expo-screen-capture/build/ExpoScreenCapture';
import { AppRegistry } from 'react-native';

import { standInFor } from '../../../../../test/native/nativeModules';
import { launchPhone, settle } from '../../../../../test/native/systemPhone';
import { windowLife } from '../windowLife';

// Android's own numbers for the kinds of foreground service.
const SPECIAL_USE = 1 << 30;
const MICROPHONE = 1 << 7;
const ACTION_PRESS = 2;

const audio = standInFor('InCallManager');
const notifee = standInFor('NotifeeApiModule');

const tasks = {};
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, provide) => {
    tasks[name] = input => provide()(input);
  });

const tray = new Map();
notifee.displayNotification.mockImplementation(async shown => {
  tray.set(shown.id, shown);
});
notifee.cancelAllNotificationsWithIds.mockImplementation(async ([id]) => {
  tray.delete(id);
});
notifee.stopForegroundService.mockImplementation(async () => {
  tray.delete('line');
});
notifee.createChannel.mockResolvedValue();
notifee.getConstants.mockReturnValue({ ANDROID_API_LEVEL: 36 });

const serviceTypes = () => tray.get('line')?.android.foregroundServiceTypes;

const pressInTray = async (id, title) => {
  const notification = tray.get(id);
  const { pressAction } = notification.android.actions.find(
    action => action.title === title
  );
  await tasks['app.notifee.notification-event']({
    type: ACTION_PRESS,
    detail: { notification, pressAction }
  });
  await settle();
  return pressAction;
};

const changeFocus = eventText => {
  audio.emit('onAudioFocusChange', { eventText });
  return settle();
};

beforeEach(() => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
  notifee.isChannelBlocked.mockResolvedValue(false);
});

describe('the foreground service', () => {
  test('runs, and so do timers, from sign-in until sign-out', async () => {
    const phone = await launchPhone();
    const onFinished = jest.fn();
    tasks['app.notifee.foreground-service-headless-task']({}).then(onFinished);
    await phone.setInView(false);
    expect(tray.get('line')).toMatchObject({
      title: 'Extension 2040',
      body: 'Ready for calls'
    });
    expect(serviceTypes()).toEqual([SPECIAL_USE]);
    expect(onFinished).not.toHaveBeenCalled();

    await phone.ring();
    await phone.runtime.signOut();
    await settle();
    expect(tray.size).toBe(0);
    expect(audio.stopRingtone).toHaveBeenCalled();
    expect(onFinished).toHaveBeenCalled();
  });

  test('waits for the app to come into view before it starts', async () => {
    const phone = await launchPhone(world =>
      world.adapters.foreground.set(false)
    );
    expect(tray.size).toBe(0);
    await phone.setInView(true);
    expect(serviceTypes()).toEqual([SPECIAL_USE]);
  });

  test('keeps the microphone when the screen locks in a call, until it ends', async () => {
    const phone = await launchPhone();
    const id = await phone.talk();
    await phone.setInView(false);
    await phone.act('hold', id, true);
    await phone.act('hold', id, false);
    expect(serviceTypes()).toEqual([SPECIAL_USE, MICROPHONE]);

    await pressInTray('line', 'End');
    expect(phone.calls()).toEqual([]);
    expect(serviceTypes()).toEqual([SPECIAL_USE]);
  });

  test('follows the language', async () => {
    const phone = await launchPhone();
    phone.runtime.preferences.getState().choose({ language: 'uz-Latn' });
    await settle();
    expect(tray.get('line').title).toBe('Ichki raqam 2040');
  });
});

describe('an incoming call', () => {
  test('rings and vibrates, with no notification over the open app', async () => {
    const phone = await launchPhone();
    const id = await phone.ring();
    expect(audio.startRingtoneWithVibration.mock.calls).toEqual([
      ['_DEFAULT_', -1, expect.arrayContaining([1000])]
    ]);
    expect(tray.has('ring')).toBe(false);

    phone.phones.dilnoza.hangup(id);
    await settle();
    expect(audio.stopRingtone).toHaveBeenCalledTimes(1);
    expect(audio.start).not.toHaveBeenCalled();
  });

  test('fills the screen, and gets the microphone once Accept shows the app', async () => {
    const phone = await launchPhone();
    await phone.setInView(false);
    await phone.ring();
    expect(tray.get('ring')).toMatchObject({
      title: expect.stringContaining('Dilnoza'),
      android: {
        category: 'call',
        fullScreenAction: { launchActivity: 'default' }
      }
    });

    const accept = await pressInTray('ring', 'Accept');
    expect(accept.launchActivity).toBe('default');
    expect(phone.calls()).toMatchObject([{ state: 'active' }]);
    expect(tray.has('ring')).toBe(false);
    expect(serviceTypes()).toEqual([SPECIAL_USE]);
    await phone.setInView(true);
    expect(serviceTypes()).toEqual([SPECIAL_USE, MICROPHONE]);
  });

  test('can be declined without opening the app', async () => {
    const phone = await launchPhone();
    await phone.setInView(false);
    await phone.ring();
    const decline = await pressInTray('ring', 'Decline');
    expect(decline.launchActivity).toBeUndefined();
    expect(phone.calls()).toEqual([]);
    expect(tray.has('ring')).toBe(false);
  });

  test.each([
    [
      'notifications are denied',
      () =>
        notifee.getNotificationSettings.mockResolvedValue({
          authorizationStatus: 0
        })
    ],
    [
      'its channel is blocked',
      () => notifee.isChannelBlocked.mockResolvedValue(true)
    ],
    [
      'the toggle for calls is off',
      ({ preferences }) => preferences.getState().choose({ notifyCalls: false })
    ]
  ])('rings only in the foreground when %s', async (_, forbid) => {
    const phone = await launchPhone();
    forbid(phone.runtime);
    await phone.setInView(false);
    await phone.ring();
    expect(tray.has('ring')).toBe(false);
    expect(audio.startRingtoneWithVibration).not.toHaveBeenCalled();

    await phone.setInView(true);
    expect(audio.startRingtoneWithVibration).toHaveBeenCalledTimes(1);
  });

  test('shows a name with markup as text', async () => {
    const phone = await launchPhone();
    await phone.setInView(false);
    await phone.act('follow', {
      id: 'outside',
      state: 'incoming',
      remoteNumber: '710000001',
      remoteName: '<b>Bank</b> & Co'
    });
    expect(tray.get('ring').title).toBe('&lt;b&gt;Bank&lt;/b&gt; &amp; Co');
  });

  test('only beeps during another call', async () => {
    const phone = await launchPhone();
    await phone.talk();
    jest.clearAllMocks();
    const second = await phone.ring('olga');
    await jest.advanceTimersByTimeAsync(5000);
    await phone.act('hangup', second);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(audio.startRingback).toHaveBeenCalledTimes(2);
    expect(audio.startRingtoneWithVibration).not.toHaveBeenCalled();
    expect(audio.stop).not.toHaveBeenCalled();
  });
});

describe('call audio', () => {
  test('starts before the ringback, and ends with a tone if the call fails', async () => {
    const phone = await launchPhone();
    const id = await phone.act('dial', '2045');
    expect(audio.start.mock.invocationCallOrder[0]).toBeLessThan(
      audio.startRingback.mock.invocationCallOrder[0]
    );
    phone.phones.dilnoza.hangup(id);
    await settle();
    await phone.act('hangup', await phone.talk());
    expect(audio.stop.mock.calls).toEqual([['_BUNDLE_'], ['']]);
  });

  test('starts again when the app is swiped away in a call', async () => {
    const closeWindow = windowLife.track();
    const phone = await launchPhone();
    await phone.talk();
    closeWindow();
    expect(audio.start).toHaveBeenCalledTimes(2);
  });

  test('offers the routes that the phone reports', async () => {
    const phone = await launchPhone();
    await phone.talk();
    audio.emit('onAudioDeviceChanged', {
      availableAudioDeviceList: '["BLUETOOTH","SPEAKER_PHONE","EARPIECE"]',
      selectedAudioDevice: 'BLUETOOTH'
    });
    const { routes, currentId, select } = phone.session.audioRoute.getState();
    expect(routes).toMatchObject([
      { kind: 'earpiece' },
      { kind: 'speaker' },
      { kind: 'bluetooth', id: currentId }
    ]);
    select(routes[1].id);
    expect(audio.chooseAudioRoute).toHaveBeenCalledWith('SPEAKER_PHONE');
  });

  test('is held for a mobile call, but not for a chime or for music', async () => {
    const phone = await launchPhone();
    await phone.talk();
    await changeFocus('AUDIOFOCUS_LOSS_TRANSIENT_CAN_DUCK');
    await changeFocus('AUDIOFOCUS_LOSS');
    expect(audio.requestAudioFocusJS).toHaveBeenCalledTimes(1);
    expect(phone.calls()).toMatchObject([{ state: 'active' }]);

    await changeFocus('AUDIOFOCUS_LOSS_TRANSIENT');
    expect(phone.calls()).toMatchObject([{ state: 'held' }]);
    await changeFocus('AUDIOFOCUS_GAIN');
    expect(phone.calls()).toMatchObject([{ state: 'active' }]);
  });

  test('stays held after a mobile call if the user had held it', async () => {
    const phone = await launchPhone();
    await phone.act('hold', await phone.talk(), true);
    await changeFocus('AUDIOFOCUS_LOSS_TRANSIENT');
    await changeFocus('AUDIOFOCUS_GAIN');
    expect(phone.calls()).toMatchObject([{ state: 'held' }]);
  });
});

test('a PIN covers the preview of each new window, until sign-out', async () => {
  const phone = await launchPhone();
  expect(capture.preventScreenCapture).not.toHaveBeenCalled();
  phone.runtime.lock.setState({ pinEnabled: true });
  await phone.setInView(false);
  await phone.setInView(true);
  expect(capture.preventScreenCapture).toHaveBeenCalledTimes(2);
  expect(capture.allowScreenCapture).not.toHaveBeenCalled();

  await phone.runtime.signOut();
  expect(capture.allowScreenCapture).toHaveBeenCalledTimes(1);
});

test('the battery hint goes when the user returns from lifting the limit', async () => {
  notifee.isBatteryOptimizationEnabled.mockResolvedValueOnce(true);
  const { session, setInView } = await launchPhone();
  expect(session.battery.getState().isRestricted).toBe(true);

  session.battery.getState().openSettings();
  expect(notifee.openBatteryOptimizationSettings).toHaveBeenCalled();
  notifee.isBatteryOptimizationEnabled.mockResolvedValueOnce(false);
  await setInView(true);
  expect(session.battery.getState().isRestricted).toBe(false);
});
