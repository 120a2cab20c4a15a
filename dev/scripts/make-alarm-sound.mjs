// Writes assets/alarm.wav, a pager's rising three-tone call, and drill.wav, a lower, falling one.
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const STEP_S = 0.2;
const FADE_S = 0.01;
const CALLS_HZ = { alarm: [880, 1175, 1568, 1568, 0], drill: [784, 587, 587, 0, 0] };
// A sound plays in a loop. This pause in it leaves room for the radio and for spoken directions.
const PAUSE = Array(15).fill(0);

const samplesOf = (steps) =>
  Int16Array.from({ length: steps.length * STEP_S * RATE }, (_, at) => {
    const hz = steps[Math.floor(at / (STEP_S * RATE))];
    const seconds = (at % (STEP_S * RATE)) / RATE;
    const phase = 2 * Math.PI * hz * seconds;
    // The third harmonic carries over engine noise; the fades keep the steps from clicking.
    const wave = Math.sin(phase) + Math.sin(3 * phase) / 3;
    return 32_000 * wave * Math.min(1, seconds / FADE_S, (STEP_S - seconds) / FADE_S);
  });

const u32 = (...values) => Buffer.from(Uint32Array.from(values).buffer);
const u16 = (...values) => Buffer.from(Uint16Array.from(values).buffer);
const chunk = (name, ...parts) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), u32(body.length), body]);
};

const monoPcm16 = chunk('fmt ', u16(1, 1), u32(RATE, RATE * 2), u16(2, 16));
for (const [kind, call] of Object.entries(CALLS_HZ)) {
  const samples = samplesOf([...call, ...call, ...call, ...PAUSE]);
  writeFileSync(
    new URL(`../../assets/${kind}.wav`, import.meta.url),
    chunk('RIFF', Buffer.from('WAVE'), monoPcm16, chunk('data', Buffer.from(samples.buffer))),
  );
}
