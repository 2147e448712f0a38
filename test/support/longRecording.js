import { buildSync } from 'esbuild';
import { fileURLToPath } from 'node:url';

const SOURCE = new URL(
  '../../packages/app/src/services/recordingFiles.web.js',
  import.meta.url
);

/**
 * Writes a recording with the app's own code, far faster than a call could.
 * Every sample holds the number of its second. Gives the page's `recordingFiles`.
 */
export const recordSeconds = async (page, path, seconds) => {
  const { text } = buildSync({
    entryPoints: [fileURLToPath(SOURCE)],
    bundle: true,
    globalName: 'bundled',
    write: false
  }).outputFiles[0];
  const files = await page.evaluateHandle(`${text}; bundled.recordingFiles`);
  await files.evaluate(
    async ({ append }, { path, seconds }) => {
      for (let second = 0; second < seconds; second++) {
        await append(path, new Int16Array(16_000).fill(second));
      }
    },
    { path, seconds }
  );
  return files;
};
