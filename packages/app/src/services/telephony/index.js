import { battery } from './battery';
import { callAudio } from './callAudio';
import { coverPreview } from './preview';
import { openSystemPhone } from './systemPhone';

/**
 * What makes a device a phone. Each has twins for Android and iOS, and the
 * plain file serves the rest.
 *
 * callAudio        start(), stop(), select(id) and on(event, listener), with
 *                  the events `routes`, `interrupted` and `restored`.
 * openSystemPhone  Takes the actions of the calls store, for the system's own
 *                  call controls. Gives show(view) and close().
 */
export const telephony = { battery, callAudio, coverPreview, openSystemPhone };
