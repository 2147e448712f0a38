import { createEngine } from './src/engine.js';
// No extension: the bundler picks the phone's or the browser's WebRTC.
import { platform } from './src/platform';

export const createSipEngine = () => createEngine(platform);
