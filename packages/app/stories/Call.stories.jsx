import { scene } from './scenes';
import { Navigation } from '../src/Navigation';

export default { title: 'Screens/Call', component: Navigation };

export const Incoming = scene(({ phones }) => phones.dilnoza.call('2040'));

export const Ringing = scene(({ session }) =>
  session.calls.getState().dial('2045')
);

export const Active = scene(({ phones, session }) =>
  session.calls.getState().answer(phones.dilnoza.call('2040'))
);
