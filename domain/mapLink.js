const LINK = /(?:https?:\/\/|geo:)\S+/i;
const DEGREES = String.raw`(-?\d{1,3}\.\d+)`;
const PAIR = `${DEGREES}[,~_;][+ ]?${DEGREES}`;

const patterns = (...forms) => forms.map((form) => new RegExp(form, 'i'));

// A link may hold both a marker and the middle of the view, so the markers come first.
const PLACE_FORMS = patterns(
  `!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|daddr|destination|coordinate|to|sp)=(?:loc:|ll\\.|point\\.)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `[?&#]lat=${DEGREES}&(?:lon|lng)=${DEGREES}`,
  `(?:[?&](?:ll|center|cp)=|/@|^geo:)${PAIR}`,
  `[#&]map=[\\d.]+/${DEGREES}/${DEGREES}`,
);

// The view of a route has its middle halfway, so only the route's end counts.
const ROUTE = /\/dir(ections)?[/?]/i;
const ROUTE_FORMS = patterns(
  `[?&](?:destination|to)=(?:ll\\.)?${PAIR}`,
  `/dir/[^@]*/${PAIR}/?(?:@|\\?|$)`,
);

export const isLink = (text) => /^https?:\/\/\S*$/i.test(text);

/**
 * The position in a link to Google Maps, Apple Maps, OpenStreetMap, Bing or Waze, or in a `geo:`
 * link, anywhere in a text. The link is never opened, so a shortened one gives null.
 */
export function parseMapLink(text) {
  const link =
    text.includes(':') &&
    LINK.exec(text)?.[0].replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/%7E/gi, '~');
  const forms = ROUTE.test(link) ? ROUTE_FORMS : PLACE_FORMS;
  const match = link && forms.map((form) => form.exec(link)).find(Boolean);
  if (!match) return null;
  const [lat, lon] = [Number(match[1]), Number(match[2])];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat || lon) ? { lat, lon } : null;
}
