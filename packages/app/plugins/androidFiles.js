const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod
} = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

/** Writes `{ [path under android/app/src]: contents }`. */
exports.withAndroidFiles = (config, files) =>
  withDangerousMod(config, [
    'android',
    async mod => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const [name, contents] of Object.entries(files)) {
        const file = path.join(sources, name);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, contents);
      }
      return mod;
    }
  ]);

/** Lets `change` edit the manifest's application element. */
exports.withApplication = (config, change) =>
  withAndroidManifest(config, mod => {
    change(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults));
    return mod;
  });
