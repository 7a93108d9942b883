/** Synthesizes assets/sounds/spin.mp3: clicks that slow down with the wheel, then a chime. */
import { writeFile } from 'node:fs/promises';

import { createMp3Encoder } from 'wasm-media-encoders';

import { resolveProjectPath } from './projectRoot';

const SAMPLE_RATE_HZ = 44_100;
const BITRATE_KBPS = 64;

/** Equals the duration of the wheel's animation. */
const SPIN_DURATION_SECONDS = 4;
const CLIP_DURATION_SECONDS = 4.9;
const CLICK_COUNT = 40;
/** In click intervals. Below 1, so that the last click precedes the chime. */
const FIRST_CLICK_OFFSET = 0.9;

/** A sine wave with a linear attack and an exponential decay. */
interface Tone {
  startSeconds: number;
  frequencyHz: number;
  amplitude: number;
  attackSeconds: number;
  /** The time in which the amplitude falls to 1/e. */
  decaySeconds: number;
}

/** Returns the fraction of the duration at which a cubic ease-out reaches `progress`. */
function invertCubicEaseOut(progress: number): number {
  return 1 - Math.cbrt(1 - progress);
}

function createClickTones(clickIndex: number): Tone[] {
  const progress = (clickIndex + FIRST_CLICK_OFFSET) / CLICK_COUNT;
  const onset = {
    startSeconds: SPIN_DURATION_SECONDS * invertCubicEaseOut(progress),
    attackSeconds: 0.0005,
  };
  return [
    { ...onset, frequencyHz: 1900, amplitude: 0.35, decaySeconds: 0.003 },
    { ...onset, frequencyHz: 820, amplitude: 0.3, decaySeconds: 0.007 },
  ];
}

/** A C major arpeggio: C6, E6, G6. */
function createChimeTones(): Tone[] {
  return [1046.5, 1318.5, 1568].map((frequencyHz, noteIndex) => ({
    startSeconds: SPIN_DURATION_SECONDS + noteIndex * 0.06,
    frequencyHz,
    amplitude: 0.16,
    attackSeconds: 0.006,
    decaySeconds: 0.13,
  }));
}

function calculateToneSample(tone: Tone, timeSeconds: number): number {
  const elapsedSeconds = timeSeconds - tone.startSeconds;
  if (elapsedSeconds < 0) {
    return 0;
  }
  const attack = Math.min(1, elapsedSeconds / tone.attackSeconds);
  const decay = Math.exp(-elapsedSeconds / tone.decaySeconds);
  const phase = 2 * Math.PI * tone.frequencyHz * elapsedSeconds;
  return tone.amplitude * attack * decay * Math.sin(phase);
}

function mixTones(tones: Tone[]): Float32Array {
  const sampleCount = Math.round(CLIP_DURATION_SECONDS * SAMPLE_RATE_HZ);
  return Float32Array.from({ length: sampleCount }, (_, sampleIndex) =>
    tones.reduce((sum, tone) => sum + calculateToneSample(tone, sampleIndex / SAMPLE_RATE_HZ), 0),
  );
}

async function encodeMp3(samples: Float32Array): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  encoder.configure({ sampleRate: SAMPLE_RATE_HZ, channels: 1, bitrate: BITRATE_KBPS });
  // The encoder reuses its output buffer, so the frames are copied before `finalize`.
  const frames = Buffer.from(encoder.encode([samples]));
  return Buffer.concat([frames, encoder.finalize()]);
}

async function main(): Promise<void> {
  const clickTones = Array.from({ length: CLICK_COUNT }, (_, index) => createClickTones(index));
  const samples = mixTones([...clickTones.flat(), ...createChimeTones()]);
  await writeFile(resolveProjectPath('assets/sounds/spin.mp3'), await encodeMp3(samples));
}

main();
