// What a link of 32 kbit/s carries, so that messages do not pile up in front of an alarm.
const BYTES_PER_MS = 4;
const BURST_BYTES = 8000;
const NOTICE_EVERY_MS = 250;

/**
 * For a device on a weak link. Gives the function that tells it of a `change`, whose whole message
 * is `text`. Beyond a ration of bytes it hears only that there is something to pull, which it can
 * then do compressed and in its own order. A change of an incident is not rationed.
 */
export function createLeanLine(send) {
  let ration = BURST_BYTES;
  let rationedAt = performance.now();
  let untold = null;
  let resting = false;

  function tellUntold() {
    if (untold) send(JSON.stringify(untold));
    untold = null;
  }

  function tellAndRest() {
    resting = Boolean(untold);
    tellUntold();
    if (resting) setTimeout(tellAndRest, NOTICE_EVERY_MS);
  }

  return ({ records, ...notice }, text) => {
    ration = Math.min(BURST_BYTES, ration + (performance.now() - rationedAt) * BYTES_PER_MS);
    rationedAt = performance.now();
    if (records && text.length <= (records.incidents ? BURST_BYTES : ration)) {
      ration = Math.max(0, ration - text.length);
      tellUntold();
      send(text);
    } else {
      untold = { ...notice, since: untold?.since ?? notice.since };
      if (!resting) tellAndRest();
    }
  };
}
