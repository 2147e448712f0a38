import isEqual from 'lodash/isEqual';

import { describePhone } from '../rules/systemPhone';
import { createAudioRoute } from '../store/audioRoute';
import { createBattery } from '../store/battery';

const hasAudio = ({ calls }) => calls.some(call => call.state !== 'incoming');

const wireAudioRoute = (session, { adapters: { callAudio, callEngine } }) => {
  const audioRoute = createAudioRoute(callAudio);
  session.onClose(
    callAudio.on('routes', routes => audioRoute.setState(routes)),
    audioRoute.subscribe(
      state => state.currentId,
      id => callEngine.setAudioOutput(id)
    ),
    session.calls.subscribe(hasAudio, isOn =>
      isOn ? callAudio.start() : callAudio.stop()
    ),
    callAudio.stop
  );
  return audioRoute;
};

/** Holds the call for as long as a mobile call has the phone's audio. */
const wireInterruptions = (session, { adapters: { callAudio } }) => {
  const { hold } = session.calls.getState();
  let heldId = null;
  let holding = null;

  session.onClose(
    callAudio.on('interrupted', () => {
      const { calls } = session.calls.getState();
      const active = calls.find(call => call.state === 'active');
      if (!active) return;
      heldId = active.id;
      holding = hold(heldId, true);
    }),
    callAudio.on('restored', async () => {
      const id = heldId;
      heldId = null;
      await holding;
      const { calls } = session.calls.getState();
      const isAsLeft =
        calls.some(call => call.id === id && call.state === 'held') &&
        !calls.some(call => call.state === 'active');
      if (isAsLeft) hold(id, false);
    })
  );
};

const wireSystemPhone = (session, { adapters, i18n, preferences }) => {
  const { account, calls, nameCaller } = session;
  const { foreground } = adapters;
  const phone = adapters.openSystemPhone(calls.getState());
  let shown = null;

  const show = () => {
    const { language, notifyCalls } = preferences.getState();
    const view = {
      ...describePhone({
        account: account.getState(),
        calls: calls.getState().calls,
        nameCaller,
        t: i18n.getFixedT(language)
      }),
      isVisible: foreground.isActive(),
      notifyCalls
    };
    if (isEqual(view, shown)) return;
    shown = view;
    phone.show(view);
  };

  session.onClose(
    ...[account, calls, foreground, preferences].map(source =>
      source.subscribe(show)
    ),
    phone.close
  );
  show();
};

/** Runs `step` now if the app is in view, and each time it comes into view. */
const whileInView = (foreground, step) => {
  if (foreground.isActive()) step();
  return foreground.subscribe(isActive => isActive && step());
};

const wirePreview = (session, { adapters, lock }) => {
  const cover = () =>
    adapters.coverPreview(lock.getState().pinEnabled).catch(console.error);
  session.onClose(
    lock.subscribe(state => state.pinEnabled, cover),
    whileInView(adapters.foreground, cover),
    () => adapters.coverPreview(false)
  );
};

export const wireTelephony = (session, runtime) => {
  const { callEngine, foreground } = runtime.adapters;
  const audioRoute = wireAudioRoute(session, runtime);
  const battery = createBattery(runtime.adapters.battery);
  wireInterruptions(session, runtime);
  wireSystemPhone(session, runtime);
  wirePreview(session, runtime);

  session.onClose(
    whileInView(foreground, battery.getState().check),
    // Timers stall in deep sleep, but the server's pings still wake the phone.
    session.realtime.onPing(() => callEngine.checkConnection())
  );

  return { audioRoute, battery };
};
