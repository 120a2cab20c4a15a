import { parse, unescapeBuffer } from 'node:querystring';
import { MIMEType } from 'node:util';
import iconv from 'iconv-lite';
import attempt from 'lodash/attempt.js';
import findKey from 'lodash/findKey.js';
import isPlainObject from 'lodash/isPlainObject.js';
import { position, storable } from '../../../../domain/schemas/fields.js';
import { MOST_CHARACTERS } from '../../../../domain/schemas/incidents.js';
import { clip } from '../../../../domain/situation/alarmEdit.js';
import { foldText, parseDecimal } from '../../../../domain/text.js';
import { sha256 } from '../digest.js';

const TEXTS = ['keyword', 'title', 'address', 'message'];
const CHOICES = {
  priority: { high: /^(1|high|urgent)$/, normal: /^(2|normal)$/, low: /^(3|low)$/ },
  drill: { yes: /^(1|true|yes|on|ja)$/, no: /^(0|false|no|off|nein)$/ },
};
const FIELDS = ['externalId', 'lat', 'lon', ...TEXTS, ...Object.keys(CHOICES)];
const LONGEST_ID = 100;
// A value counts only if the next name or the closing brace follows it, so none is taken cut short.
const JSON_PAIR = /"(\w+)"\s*:\s*(?:"([^]*?)"|([^\s"}]+?))(?=\s*(?:,\s*"\w+"\s*:|(?:,\s*)?}))/g;
const MOST_SALVAGED_CHARACTERS = 8000;
// Every member reads what is passed over, and some systems repeat their credentials in the body.
const CREDENTIAL = /passw|secret|token|(api|access|auth).?key|authori[sz]ation/i;
const INTAKE_KEY = /cordon_[\da-f]{40}/g;

const tidy = (text) => storable(text).replace(/\r\n?/g, '\n').replace(INTAKE_KEY, '…').trim();
const fieldOf = (name) =>
  FIELDS.find((field) => field.toLowerCase() === name.toLowerCase().replace(/[\s_-]/g, ''));

/**
 * A template's JSON breaks on a quote or a line break in a text. Its whole fields still count, and
 * all of it goes to the log. In a nested one, an `address` could be the caller's.
 */
function salvagedFrom(text) {
  if (text.length > MOST_SALVAGED_CHARACTERS || text.split('{').length !== 2) return [];
  return [...text.matchAll(JSON_PAIR)]
    .filter(([, , , bare]) => bare !== 'null')
    .map(([, name, quoted, bare]) => [name, quoted ?? bare]);
}

/** A body's `[name, text]` pairs. JSON comes first, since scripts often send it under a form's type. */
async function pairsIn(bytes, contentType, decode) {
  const json = attempt(JSON.parse, decode(bytes));
  if (isPlainObject(json)) {
    return Object.entries(json)
      .filter(([, value]) => value !== null)
      .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]);
  }
  if (/^multipart\//i.test(contentType)) {
    const form = await new Response(bytes, { headers: { 'Content-Type': contentType } }).formData();
    return [...form].map(([name, value]) => [name, value.name ?? value]);
  }
  const salvaged = salvagedFrom(decode(bytes));
  if (salvaged.some(([name]) => fieldOf(name))) return [...salvaged, ['sent', decode(bytes)]];
  const decodeURIComponent = (part) => decode(unescapeBuffer(part));
  const form = parse(bytes.toString('latin1'), '&', '=', { decodeURIComponent });
  return Object.entries(form).map(([name, values]) => [name, [values].flat().join('\n')]);
}

/** The fields that can be used of what was `sent`, and the names of those that were not taken whole. */
function readFields(sent) {
  const [alarm, passedOver] = [{}, []];
  for (const field of TEXTS.filter((name) => sent[name])) {
    alarm[field] = clip(sent[field], MOST_CHARACTERS[field]).trim();
    if (alarm[field] !== sent[field]) passedOver.push(field);
  }
  const [priority, drill] = Object.entries(CHOICES).map(([field, choices]) => {
    const choice = findKey(choices, (pattern) => pattern.test(foldText(sent[field] ?? '')));
    if (!choice) passedOver.push(field);
    return choice;
  });
  const [lon, lat] = [sent.lon, sent.lat].map((degrees) => degrees && parseDecimal(degrees));
  if (!position.safeParse([lon, lat]).success) passedOver.push('lat', 'lon');
  // Dispatch systems send 0, 0 for "no position", and a template's 0 for the half that they lack.
  else if (lat && lon) Object.assign(alarm, { lat, lon });
  else if (lat || lon) passedOver.push('lat', 'lon');

  const externalId =
    sent.externalId?.length > LONGEST_ID ? sha256(sent.externalId) : sent.externalId;
  return { alarm: { ...alarm, externalId, priority, drill: drill && drill === 'yes' }, passedOver };
}

/**
 * Makes an alarm of any body. Its `rest` holds, for the log, whatever was clipped or passed over.
 * A body without one known field becomes the alarm's message.
 */
export async function readAlarm(bytes, contentType = '') {
  const charset = attempt(() => new MIMEType(contentType)).params?.get('charset');
  const decode = (part) => iconv.decode(part, iconv.encodingExists(charset) ? charset : 'utf8');
  const pairs = (await pairsIn(bytes, contentType, decode).catch(() => []))
    .map(([name, value]) => ({ name: tidy(name), field: fieldOf(name), value: tidy(value) }))
    .filter(({ value }) => value);
  const given = pairs.some(({ field }) => field)
    ? pairs
    : [{ name: 'message', field: 'message', value: tidy(decode(bytes)) }];

  const { alarm, passedOver } = readFields(
    Object.fromEntries(given.map(({ field, value }) => [field, value])),
  );
  const rest = given
    .filter(({ name, field }) => (field ? passedOver.includes(field) : !CREDENTIAL.test(name)))
    .map(({ name, value }) => `${name}: ${value}`)
    .join('\n');
  if (!rest) return alarm;
  // A system that names its fields otherwise must not raise an alarm that says nothing.
  const saysNothing = !alarm.keyword && !alarm.title && !alarm.message;
  return { ...alarm, rest, ...(saysNothing && { message: clip(rest, MOST_CHARACTERS.message) }) };
}
