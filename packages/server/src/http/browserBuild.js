import serveCompressed from 'express-static-gzip';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const folder = fileURLToPath(new URL('../../../app/dist', import.meta.url));

const isNamedByContent = path => /[.-][\da-f]{32}[.@]/.test(path);

/** Serves what `npm run build` made, with its ready-compressed copies. */
export const serveBrowserBuild = logger => {
  if (!existsSync(folder)) {
    logger.warn('browsers get no app until you run: npm run build');
  }
  return serveCompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: (response, path) =>
        response.set(
          'Cache-Control',
          isNamedByContent(path) ? 'max-age=31536000, immutable' : 'no-cache'
        )
    }
  });
};
