export const isoNow = (clock) => new Date(clock.now()).toISOString();
