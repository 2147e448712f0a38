import { expect, test } from './support/fixtures.js';

for (const kind of ['sip', 'scripted']) {
  test.describe(`the ${kind} engine`, () => {
    test.use({ kind });

    test('reports a rejected secret, and refuses to call', async ({
      phone
    }) => {
      const aziz = await phone('2040', { secret: 'stale' });
      await aziz.expectLine({ state: 'failed', reason: 'secret_rejected' });
      await expect(aziz.do('call', '2045')).rejects.toThrow('line_offline');
    });

    test('takes a call from dialing to its end', async ({ phone }) => {
      const [aziz, dilnoza] = [await phone('2040'), await phone('2045')];
      const id = await aziz.do('call', '2045');
      await dilnoza.expectCall(id, {
        event: 'incoming',
        direction: 'in',
        remoteNumber: '2040',
        remoteName: 'Phone 2040'
      });
      await dilnoza.do('answer', id);
      await aziz.expectCall(id, { state: 'active' });
      await aziz.do('mute', id, true);
      await aziz.expectCall(id, { muted: true });
      await dilnoza.do('hangup', id);

      await dilnoza.expectCall(id, { state: 'ended', endReason: 'local' });
      await aziz.expectCall(id, { state: 'ended', endReason: 'remote' });
      const states = (await aziz.log()).filter(it => it.id).map(it => it.state);
      expect([...new Set(states)]).toEqual([
        'dialing',
        'ringing',
        'active',
        'ended'
      ]);
    });

    test('stops ringing when the caller gives up', async ({ phone }) => {
      const [aziz, dilnoza] = [await phone('2040'), await phone('2045')];
      const id = await aziz.do('call', '2045');
      await aziz.expectCall(id, { state: 'ringing' });
      await aziz.do('hangup', id);
      await dilnoza.expectCall(id, { state: 'ended', endReason: 'remote' });
    });

    test('gives the reason for a refused call', async ({ phone }) => {
      const [aziz, dilnoza] = [await phone('2040'), await phone('2045')];
      const declined = await aziz.do('call', '2045');
      await dilnoza.expectCall(declined, { state: 'incoming' });
      await dilnoza.do('hangup', declined);
      await aziz.expectCall(declined, { endReason: 'busy' });

      const unknown = await aziz.do('call', '9999');
      await aziz.expectCall(unknown, { endReason: 'unknown_number' });

      await dilnoza.do('unregister');
      await dilnoza.expectLine({ state: 'offline' });
      const away = await aziz.do('call', '2045');
      await aziz.expectCall(away, { endReason: 'unavailable' });
    });
  });
}
