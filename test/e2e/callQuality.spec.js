import { expect, test } from '../support/fixtures.js';
import { connectCall, status } from '../support/screens.js';

// Loopback loses nothing, so a page is given the means to fake a poor network.
const exposeNetwork = () => {
  window.lossRate = 0;
  window.RTCPeerConnection = class extends RTCPeerConnection {
    async getStats() {
      window.connection = this;
      const report = new Map(await super.getStats());
      for (const entry of report.values()) {
        if (entry.type !== 'inbound-rtp') continue;
        entry.packetsLost = Math.round(entry.packetsReceived * window.lossRate);
      }
      return report;
    }
  };
};

test('the call screen tells of loss, silence and a lost connection', async ({
  openApp,
  organisation: { aziz, dilnoza, pbx }
}) => {
  const [page, callee] = await Promise.all([openApp(aziz), openApp(dilnoza)]);
  await Promise.all([page, callee].map(it => it.evaluate(exposeNetwork)));
  await connectCall(page, callee, dilnoza.extension);

  await page.evaluate(() => (window.lossRate = 0.2));
  await expect(status(page, 'Weak connection')).toBeVisible();

  await callee.evaluate(() =>
    window.connection.getSenders()[0].replaceTrack(null)
  );
  await expect(status(page, 'No audio is arriving')).toBeVisible();

  const restore = pbx.cutOff(aziz.extension);
  await expect(status(page, 'Reconnecting')).toBeVisible();
  await expect(status(page, 'No audio is arriving')).toBeHidden();
  restore();
  await expect(status(page, 'Active')).toBeVisible();
});
