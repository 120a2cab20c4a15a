// The first pattern that fits names a line's event.
const EVENTS = Object.entries({
  connected: /^connected to the server/i,
  disconnected: /^lost the connection/i,
  untrusted: /certificate/i,
  signedIn: /^signed in/i,
  signInNeeded: /sign-in is needed/i,
  restored: /restored from a backup/i,
  mapService: /map service/i,
  screen: /^could not show/i,
  feeds: /^(weather|radar|gauges)/i,
  account: /account|session|sign-/i,
  sync: /sync|queue|records/i,
  storage: /stor(e|age)|remove/i,
  location: /^location/i,
  route: /rout(e|ing)/i,
  map: /map|region|pack|roads/i,
  documents: /document|layer|tree|ringed|index/i,
});

/** What a line of the device log is about, as a key of `settings.log.event`. */
export function eventOf({ message }) {
  const [what] = message.split(': ');
  return EVENTS.find(([, pattern]) => pattern.test(what))?.[0] ?? 'other';
}
