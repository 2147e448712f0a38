import { battery } from './telephony/battery';
import { callAudio } from './telephony/callAudio';
import { coverPreview } from './telephony/preview';
import { openSystemPhone } from './telephony/systemPhone';

/**
 * What makes a device a phone. Each has twins for Android and iOS, and the
 * plain file serves the rest.
 *
 * callAudio        start(), stop(), select(id) and on(event, listener), with
 *                  the events `routes`, `interrupted` and `restored`.
 * openSystemPhone  Takes the actions of the calls store, for the system's own
 *                  call controls. Gives show(view) and close().
 */
export const createTelephonyAdapters = () => ({
  battery,
  callAudio,
  coverPreview,
  openSystemPhone
});
