const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTE_COUNT = 44;
const PEAK_AMPLITUDE = 0.95 * 0x7fff;

/** Phone speakers are loudest, and hearing is most sensitive, between 2 and 4 kHz. */
const TONE_FREQUENCIES_HZ = [2637, 2093, 2637, 2093, 2637, 2093];
const TONE_DURATION_S = 0.14;
const GAP_DURATION_S = 0.04;
/** A tone that starts or ends at full amplitude clicks. */
const FADE_DURATION_S = 0.006;

function createSilence(durationS: number): number[] {
  return new Array<number>(Math.round(durationS * SAMPLE_RATE_HZ)).fill(0);
}

function createTone(frequencyHz: number): number[] {
  return createSilence(TONE_DURATION_S).map((_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const gain = Math.min(1, timeS / FADE_DURATION_S, (TONE_DURATION_S - timeS) / FADE_DURATION_S);
    return gain * Math.sin(2 * Math.PI * frequencyHz * timeS);
  });
}

/** Encodes `samples` in the range -1 to 1 as 16-bit mono PCM, which both systems accept. */
function encodeWav(samples: number[]): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTE_COUNT + dataByteCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) => {
    const offset = WAV_HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE;
    wav.writeInt16LE(Math.round(sample * PEAK_AMPLITUDE), offset);
  });
  return wav;
}

/** Returns WAV contents by file name. Android resource names allow only a-z, 0-9 and `_`. */
export function createSounds(): Record<string, Buffer> {
  const beepSamples = TONE_FREQUENCIES_HZ.flatMap((frequencyHz) => [
    ...createTone(frequencyHz),
    ...createSilence(GAP_DURATION_S),
  ]);
  return {
    'off_track_beep.wav': encodeWav(beepSamples),
    // iOS vibrates only for a notification that has a sound.
    'silence.wav': encodeWav(createSilence(0.5)),
  };
}
