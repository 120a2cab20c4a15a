/** What the stand-ins have seen and done, for browser tests and the console: `window.cordonDev`. */
export const probe = { spoken: [], alarms: 0, shared: [], haptics: [], awake: 0 };

window.cordonDev = probe;
