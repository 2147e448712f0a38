const { readFileSync } = require('node:fs');
const path = require('node:path');

const { withAndroidFiles } = require('./androidFiles');

const sound = name =>
  readFileSync(path.join(__dirname, `../assets/sounds/${name}.wav`));

/** Our tones, under the names that react-native-incall-manager looks for. */
module.exports = config =>
  withAndroidFiles(config, {
    'main/res/raw/incallmanager_ringback.wav': sound('ringback'),
    'main/res/raw/incallmanager_busytone.wav': sound('ended')
  });
