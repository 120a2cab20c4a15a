// Writes assets/alarm.wav: a pager's rising three-tone call, sounded three times.
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const STEP_S = 0.2;
const FADE_S = 0.01;
const CALL_HZ = [880, 1175, 1568, 1568, 0];
const STEPS = [...CALL_HZ, ...CALL_HZ, ...CALL_HZ];

const samples = Int16Array.from({ length: STEPS.length * STEP_S * RATE }, (_, at) => {
  const hz = STEPS[Math.floor(at / (STEP_S * RATE))];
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
writeFileSync(
  new URL('../../assets/alarm.wav', import.meta.url),
  chunk('RIFF', Buffer.from('WAVE'), monoPcm16, chunk('data', Buffer.from(samples.buffer))),
);
