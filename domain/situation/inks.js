/** The drawing colours. `day` is what a drawing stores; `night` replaces it on the dark map. */
export const INKS = [
  { name: 'red', day: '#e53935', night: '#ff5252' },
  { name: 'blue', day: '#1565c0', night: '#6cb4f7' },
  { name: 'green', day: '#2e7d32', night: '#6fd276' },
  { name: 'orange', day: '#ef6c00', night: '#ffb340' },
  { name: 'purple', day: '#8e24aa', night: '#d69cf0' },
  { name: 'black', day: '#1c1c1c', night: '#fff3e5' },
];

export const [DANGER_INK] = INKS;

const BY_COLOR = new Map(
  INKS.flatMap((ink) => [
    [ink.day, ink],
    [ink.name, ink],
  ]),
);

/** The ink for a stored colour. Other hex colours are drawn as they are, and anything else in black. */
export function inkOf(color) {
  const key = color.toLowerCase();
  if (BY_COLOR.has(key)) return BY_COLOR.get(key);
  return /^#([\da-f]{3}){1,2}$/.test(key)
    ? { name: 'other', day: key, night: key }
    : BY_COLOR.get('black');
}
