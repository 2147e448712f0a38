import { chromium, expect } from '@playwright/test';

import { findChromium } from './programs.js';
import { secondsOfTone, writeToneFile } from './tones.js';

const UNUSED_FEATURES = [
  // The address bar's two pages, which double the cost of a new window.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's, so it repeats what keeps that steady and quiet.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning'
];

/** A Chromium that can reach loopback only, and whose microphone hears a tone. */
export const chromiumOptions = (hertz, extraArgs = []) => ({
  executablePath: findChromium(),
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--no-proxy-server',
    '--disable-quic',
    '--disable-gpu',
    `--disable-features=${UNUSED_FEATURES}`,
    '--allow-loopback-in-peer-connection',
    '--autoplay-policy=no-user-gesture-required',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${writeToneFile(hertz)}`,
    ...extraArgs
  ]
});

export const launchChromium = (hertz, extraArgs) =>
  chromium.launch(chromiumOptions(hertz, extraArgs));

/** An init script that notes what the page plays and which microphones it opens. */
export const watchAudio = () => {
  window.players = new Set();
  window.microphones = [];
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    window.players.add(this);
    return play.call(this);
  };
  const devices = navigator.mediaDevices;
  if (!devices) return;
  const open = devices.getUserMedia.bind(devices);
  devices.getUserMedia = async constraints => {
    const stream = await open(constraints);
    window.microphones.push(...stream.getTracks());
    return stream;
  };
};

/** Records the next second of the call audio that the page plays aloud. */
export const listenTo = page =>
  page.evaluate(async () => {
    const context = new AudioContext({ sampleRate: 8000 });
    const tap = context.createScriptProcessor(4096, 1, 1);
    for (const { srcObject, paused, muted } of window.players) {
      if (!srcObject || paused || muted) continue;
      context.createMediaStreamSource(srcObject).connect(tap);
    }
    tap.connect(context.destination);
    const samples = [];
    await new Promise(resolve => {
      tap.onaudioprocess = ({ inputBuffer }) => {
        samples.push(...inputBuffer.getChannelData(0));
        if (samples.length >= context.sampleRate) resolve();
      };
    });
    await context.close();
    return { samples, sampleRate: context.sampleRate };
  });

const heardFor = (page, hertz) =>
  expect.poll(async () => secondsOfTone(await listenTo(page), hertz), {
    message: `seconds of ${hertz} Hz`
  });

export const expectToHear = (page, hertz) =>
  heardFor(page, hertz).toBeGreaterThan(0.2);

export const expectNotToHear = (page, hertz) => heardFor(page, hertz).toBe(0);

export const openMicrophones = page =>
  page.evaluate(
    () => window.microphones.filter(it => it.readyState === 'live').length
  );

/** The names of the app's own tones that are sounding. */
export const soundingTones = page =>
  page.evaluate(() =>
    [...window.players]
      .filter(player => player.src && !player.paused)
      .map(player => player.title)
  );
