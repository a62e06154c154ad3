const SAMPLES_PER_SECOND = 22050;
const NOTE_SAMPLES = Math.round(0.22 * SAMPLES_PER_SECOND);
/** High enough to carry over an engine from a phone's speaker. */
const NOTES_HZ = [1319, 1760, 1319, 1760];

/** Two rising pairs of notes, as a 16-bit mono WAV file. */
export function chimeWav(): Uint8Array {
  const dataBytes = 2 * NOTE_SAMPLES * NOTES_HZ.length;
  const wav = Buffer.alloc(44 + dataBytes);
  wav.write('RIFF....WAVEfmt ....................data');
  const pcmMono = 0x10001;
  const twoBytesOf16Bits = 0x100002;
  const header = {
    4: 36 + dataBytes,
    16: 16,
    20: pcmMono,
    24: SAMPLES_PER_SECOND,
    28: 2 * SAMPLES_PER_SECOND,
    32: twoBytesOf16Bits,
    40: dataBytes,
  };
  for (const [offset, value] of Object.entries(header)) wav.writeUInt32LE(value, Number(offset));
  for (let sample = 0; sample < dataBytes / 2; sample++) {
    const loudness = Math.sqrt(Math.sin((Math.PI * (sample % NOTE_SAMPLES)) / NOTE_SAMPLES));
    const phase = (2 * Math.PI * NOTES_HZ[Math.floor(sample / NOTE_SAMPLES)] * sample) / SAMPLES_PER_SECOND;
    wav.writeInt16LE(Math.round(30000 * loudness * Math.sin(phase)), 44 + 2 * sample);
  }
  return wav;
}
