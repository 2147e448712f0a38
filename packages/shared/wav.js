export const WAV_HEADER_BYTES = 44;

/** Wideband speech, at 115 MB an hour. Stored recordings depend on it. */
export const RECORDING_RATE = 16_000;

/** The header of a mono 16-bit WAV file. */
export const wavHeader = (sampleRate, sampleCount) => {
  const bytes = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  const tag = (offset, text) =>
    bytes.set(
      [...text].map(letter => letter.charCodeAt(0)),
      offset
    );
  tag(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - 8 + sampleCount * 2, true);
  tag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // The format chunk's length
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channels
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * 2, true); // Bytes a second
  view.setUint16(32, 2, true); // Bytes a sample
  view.setUint16(34, 16, true); // Bits a sample
  tag(36, 'data');
  view.setUint32(40, sampleCount * 2, true);
  return bytes;
};

/** How many samples a header of `wavHeader` declares. */
export const wavSampleCount = header =>
  new DataView(header.buffer, header.byteOffset).getUint32(40, true) / 2;
