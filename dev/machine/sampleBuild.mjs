/** Settings that satisfy the phone's build commands, for checks whose output is never installed. */
export const SAMPLE_BUILD = { MAPBOX_TOKEN: 'pk.sample', BACKEND_URL: 'https://cordon.example' };
