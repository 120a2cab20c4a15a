/**
 * The tactical signs by palette group. A code is stored with every placed symbol, so codes are
 * only ever added, never renamed or reused.
 */
export const SIGN_GROUPS = {
  vehicles: [
    'engine',
    'ladder',
    'tanker',
    'ambulance',
    'rescue-truck',
    'hazmat-truck',
    'command-car',
    'doctor-car',
    'police-car',
    'supply-truck',
    'boat',
    'helicopter',
  ],
  units: [
    'fire-team',
    'fire-squad',
    'fire-group',
    'fire-platoon',
    'rescue-group',
    'hazmat-group',
    'survey-team',
    'decon-group',
    'medical-group',
    'water-rescue',
    'rope-rescue',
    'dog-team',
  ],
  hazards: [
    'fire-small',
    'fire-medium',
    'fire-large',
    'danger',
    'explosion',
    'hazmat',
    'gas',
    'electricity',
    'flooding',
    'collapse',
    'road-blocked',
    'person-injured',
    'person-missing',
    'person-trapped',
    'person-rescued',
    'person-dead',
  ],
  command: [
    'command-post',
    'sector-post',
    'commander',
    'platoon-leader',
    'group-leader',
    'staging-area',
    'triage',
    'treatment',
    'assembly-point',
    'landing-site',
    'decon-site',
    'catering',
  ],
  water: [
    'water-source',
    'water-point',
    'pump',
    'pump-trailer',
    'hose-truck',
    'water-tank',
    'water-group',
    'drinking-water',
  ],
};

export const SIGN_CODES = Object.values(SIGN_GROUPS).flat();

const KNOWN = new Set(SIGN_CODES);

/** The sign to draw for a stored code: a neutral one where this version doesn't know the code. */
export const signOf = (symbolCode) => (KNOWN.has(symbolCode) ? symbolCode : 'unknown');

/** Each sign's picture is a square of this many points, with the sign in its middle. */
export const SIGN_SIZE = 60;

/** "Engine 1" is followed by "Engine 2". A label without a number is used once. */
export const nextLabel = (label) =>
  /\d$/.test(label)
    ? label.replace(/\d{1,6}$/, (digits) => String(Number(digits) + 1).padStart(digits.length, '0'))
    : '';
