/** Whether two arrays hold the same objects. zustand's `shallow` would first copy both into Maps. */
export const sameItems = (a, b) => a.length === b.length && a.every((item, at) => item === b[at]);
