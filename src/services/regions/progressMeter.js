const WINDOW_MS = 15_000;
const FIRST_GUESS_AFTER_MS = 1000;

/** Gives `(counts, now) => { fraction, bytes, totalBytes, secondsLeft }` for one pack. */
export function createProgressMeter(estimatedBytes) {
  const samples = [];
  return ({ required, completed, bytes }, now) => {
    const fraction = completed / required;
    const left = 1 - fraction;
    samples.push({ fraction, at: now });
    while (samples.length > 2 && now - samples[1].at > WINDOW_MS) samples.shift();
    const [gained, tookMs] = [fraction - samples[0].fraction, now - samples[0].at];
    return {
      fraction,
      bytes,
      // The true size is known only at the end, so the estimate gives way to what has arrived.
      totalBytes: Math.round(bytes + left * (bytes + left * estimatedBytes)),
      secondsLeft:
        gained > 0 && tookMs >= FIRST_GUESS_AFTER_MS
          ? Math.ceil((left / gained) * (tookMs / 1000))
          : null,
    };
  };
}
