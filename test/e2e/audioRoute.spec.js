import { expectToHear } from '../support/chromium.js';
import { expect, test } from '../support/fixtures.js';
import { button, connectCall } from '../support/screens.js';

const OUTPUT = 'Fake Audio Output 2';

// Call audio plays in elements that are not in the page.
const watchOutputs = () => {
  const { setSinkId } = HTMLMediaElement.prototype;
  window.outputs = [];
  HTMLMediaElement.prototype.setSinkId = async function (id) {
    await setSinkId.call(this, id);
    const devices = await navigator.mediaDevices.enumerateDevices();
    window.outputs.push(devices.find(it => it.deviceId === this.sinkId)?.label);
  };
};

test('Speaker moves a call to another output, where the next call plays too', async ({
  openApp,
  organisation: { aziz, dilnoza }
}) => {
  const [caller, callee] = await Promise.all([openApp(aziz), openApp(dilnoza)]);
  const outputs = () => caller.evaluate(() => window.outputs.filter(Boolean));
  await caller.evaluate(watchOutputs);
  await connectCall(caller, callee, dilnoza.extension);

  await button(caller, 'Speaker').click();
  await expect(
    caller.getByRole('radio', { name: 'System default' })
  ).toBeChecked();
  await caller.getByRole('radio', { name: OUTPUT }).click();
  await expect.poll(outputs).toEqual([OUTPUT]);
  await expectToHear(caller, dilnoza.hertz);

  await button(caller, 'End').click();
  await connectCall(caller, callee, dilnoza.extension);
  await expect.poll(outputs).toEqual([OUTPUT, OUTPUT]);
});
