// The audio thread's half of packages/sip/src/audioTap.web.js. It is a file of
// its own because the content security policy allows no other kind of script.
const QUANTUM = 128;
const CHUNK = 16 * QUANTUM;

class AudioTap extends AudioWorkletProcessor {
  samples = new Int16Array(CHUNK);
  filled = 0;
  isOpen = true;

  constructor() {
    super();
    this.port.onmessage = () => {
      this.isOpen = false;
    };
  }

  process([[levels]]) {
    for (let index = 0; index < QUANTUM; index++) {
      const level = Math.max(-1, Math.min(1, levels?.[index] ?? 0));
      this.samples[this.filled++] = level * 32767;
    }
    if (this.filled === CHUNK) {
      this.port.postMessage(this.samples);
      this.filled = 0;
    }
    return this.isOpen;
  }
}

registerProcessor('audio-tap', AudioTap);
