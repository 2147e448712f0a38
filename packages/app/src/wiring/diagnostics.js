import { diagnosticsReport } from '../rules/diagnosticsReport';

const EVENTS_KEPT = 50;
const CALLS_KEPT = 10;

/** Notes what a help desk asks about, in memory only. */
export const wireDiagnostics = (
  session,
  { adapters, notices, preferences }
) => {
  let lineEvents = [];
  let calls = [];

  session.onClose(
    adapters.callEngine.on('registration', status => {
      lineEvents = [...lineEvents, { ...status, at: Date.now() }].slice(
        -EVENTS_KEPT
      );
    }),
    session.onCallEnded(({ call, record }) => {
      calls = [...calls, { ...call, ...record }].slice(-CALLS_KEPT);
    })
  );

  const shareDiagnostics = () =>
    adapters.files
      .share({
        name: 'jarang-diagnostics.txt',
        mimeType: 'text/plain',
        text: diagnosticsReport({
          appVersion: adapters.appVersion,
          deviceName: adapters.deviceName,
          account: session.account.getState(),
          microphone: session.calls.getState().microphoneAccess,
          alerts: session.alertPermission.getState().answer,
          doNotDisturb: preferences.getState().doNotDisturb,
          lineEvents,
          calls
        })
      })
      .catch(notices.getState().showFailure);

  return { shareDiagnostics };
};
