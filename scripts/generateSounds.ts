import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

interface Note {
  frequencyHz: number;
  startSeconds: number;
  durationSeconds: number;
}

interface Sound {
  fileName: string;
  /** Largest absolute sample value, from 0 to 1. */
  peakAmplitude: number;
  notes: Note[];
}

const OUTPUT_DIRECTORY = path.join(__dirname, "../apps/mobile/assets/sounds");
const SAMPLE_RATE_HZ = 22_050;
const ATTACK_SECONDS = 0.008;
const DECAY_RATE = 3;
const HARMONIC_GAINS = [1, 0.25, 0.06, 0.04];

const WAV_HEADER_BYTES = 44;
const WAV_FORMAT_CHUNK_BYTES = 16;
const WAV_FORMAT_PCM = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const MAXIMUM_INT16 = 32_767;

const PITCH_HZ = { E4: 329.63, G4: 392, B4: 493.88, D5: 587.33, G5: 783.99 };

const SOUNDS: Sound[] = [
  {
    fileName: "correct.wav",
    peakAmplitude: 0.4,
    notes: [
      { frequencyHz: PITCH_HZ.D5, startSeconds: 0, durationSeconds: 0.18 },
      { frequencyHz: PITCH_HZ.G5, startSeconds: 0.075, durationSeconds: 0.3 },
    ],
  },
  {
    fileName: "wrong.wav",
    peakAmplitude: 0.45,
    notes: [
      { frequencyHz: PITCH_HZ.G4, startSeconds: 0, durationSeconds: 0.16 },
      { frequencyHz: PITCH_HZ.E4, startSeconds: 0.12, durationSeconds: 0.28 },
    ],
  },
  {
    fileName: "complete.wav",
    peakAmplitude: 0.45,
    notes: [
      { frequencyHz: PITCH_HZ.G4, startSeconds: 0, durationSeconds: 0.86 },
      { frequencyHz: PITCH_HZ.B4, startSeconds: 0.11, durationSeconds: 0.75 },
      { frequencyHz: PITCH_HZ.D5, startSeconds: 0.22, durationSeconds: 0.64 },
    ],
  },
];

/** Returns a gain that is 0 at both ends of `note`, because a step in the waveform clicks. */
function calculateEnvelopeGain(note: Note, elapsedSeconds: number): number {
  const attackProgress = Math.min(elapsedSeconds / ATTACK_SECONDS, 1);
  const noteProgress = elapsedSeconds / note.durationSeconds;
  return Math.sin((attackProgress * Math.PI) / 2) ** 2 * Math.cos((noteProgress * Math.PI) / 2);
}

function calculateNoteSample(note: Note, timeSeconds: number): number {
  const elapsedSeconds = timeSeconds - note.startSeconds;
  if (elapsedSeconds < 0 || elapsedSeconds > note.durationSeconds) return 0;

  let sample = 0;
  for (const [index, gain] of HARMONIC_GAINS.entries()) {
    const harmonic = index + 1;
    const decayGain = Math.exp((-DECAY_RATE * harmonic * elapsedSeconds) / note.durationSeconds);
    const phase = 2 * Math.PI * harmonic * note.frequencyHz * elapsedSeconds;
    sample += gain * decayGain * Math.sin(phase);
  }
  return sample * calculateEnvelopeGain(note, elapsedSeconds);
}

function synthesizeSamples({ notes, peakAmplitude }: Sound): number[] {
  const endSeconds = Math.max(...notes.map((note) => note.startSeconds + note.durationSeconds));
  const samples = Array.from({ length: Math.ceil(endSeconds * SAMPLE_RATE_HZ) }, (_, index) =>
    notes.reduce((sum, note) => sum + calculateNoteSample(note, index / SAMPLE_RATE_HZ), 0),
  );
  const normalizationGain = peakAmplitude / Math.max(...samples.map(Math.abs));
  return samples.map((sample) => sample * normalizationGain);
}

function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVE", 8);
  wav.write("fmt ", 12);
  wav.writeUInt32LE(WAV_FORMAT_CHUNK_BYTES, 16);
  wav.writeUInt16LE(WAV_FORMAT_PCM, 20);
  wav.writeUInt16LE(CHANNEL_COUNT, 22);
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * CHANNEL_COUNT * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(CHANNEL_COUNT * BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write("data", 36);
  wav.writeUInt32LE(dataBytes, 40);
  for (const [index, sample] of samples.entries()) {
    wav.writeInt16LE(
      Math.round(sample * MAXIMUM_INT16),
      WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE,
    );
  }
  return wav;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const sound of SOUNDS) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, sound.fileName), encodeWav(synthesizeSamples(sound)));
}
