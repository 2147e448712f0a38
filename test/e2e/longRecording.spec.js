import range from 'lodash/range.js';

import { RECORDING_RATE, WAV_HEADER_BYTES } from '@jarang/shared/wav.js';

import { expect, test } from '../support/fixtures.js';
import { recordSeconds } from '../support/longRecording.js';

test('a recording of several minutes keeps every second, in order', async ({
  openApp,
  organisation
}) => {
  const page = await openApp(organisation.aziz);
  const files = await recordSeconds(page, 'long.wav', 130);

  const seconds = await files.evaluate(
    async ({ open }, [headerBytes, rate]) => {
      const response = await fetch((await open('long.wav')).uri);
      const samples = new Int16Array(await response.arrayBuffer(), headerBytes);
      return [...samples.filter((_, at) => at % rate === 0)];
    },
    [WAV_HEADER_BYTES, RECORDING_RATE]
  );
  expect(seconds).toEqual(range(130));
});
