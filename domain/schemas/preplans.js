import { z } from 'zod';
import { lat, lon, text } from './fields.js';

/** In the order that they are shown: the gravest first. */
export const HAZARDS = [
  'explosive',
  'radioactive',
  'biological',
  'toxic',
  'corrosive',
  'flammable',
  'gas',
  'highVoltage',
  'batteries',
  'solar',
  'collapse',
];
export const ACCESS_POINTS = ['entrance', 'keySafe', 'alarmPanel'];
export const HEADCOUNTS = ['peopleByDay', 'peopleByNight'];
export const MOST_CONTACTS = 10;

export const isPhoneNumber = (typed) =>
  /^\(?\+?[\d ()/.–-]+$/.test(typed) && /^\d{3,17}$/.test(typed.replace(/\D/g, ''));

// A number that is copied from a phone's contacts brings invisible direction marks.
const oneLine = (typed) =>
  typed
    .replace(/[\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/\u2011/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

const contact = z.object({
  // In a list's cell, a colon ends the name and a semicolon the contact.
  name: text(200)
    .overwrite((typed) => oneLine(typed).replace(/[:;]/g, ','))
    .default(''),
  phone: text(40)
    .overwrite(oneLine)
    .refine((typed) => !typed || isPhoneNumber(typed), { params: { key: 'preplan.phoneInvalid' } })
    .default(''),
});

const degrees = (angle) =>
  angle
    .overwrite((value) => Number(value.toFixed(6)))
    .nullable()
    .default(null);

/** A position, words such as "Gate 2", or both. */
const accessPoint = z
  .object({ lat: degrees(lat), lon: degrees(lon), note: text(300).default('') })
  .refine((point) => (point.lat === null) === (point.lon === null), 'Give both lat and lon')
  .transform((point) => (point.lat === null && !point.note ? null : point))
  .nullable()
  .default(null);

const headcount = z.int().min(0).max(500_000).nullable().default(null);

/** The fields that make an object a pre-plan. */
export const preplan = z.object({
  hazards: z
    .array(z.enum(HAZARDS))
    .transform((chosen) => HAZARDS.filter((hazard) => chosen.includes(hazard)))
    .default([]),
  hazardNote: text(1000).default(''),
  contacts: z
    .array(contact)
    .max(MOST_CONTACTS)
    .transform((all) => all.filter(({ name, phone }) => name || phone))
    .default([]),
  peopleByDay: headcount,
  peopleByNight: headcount,
  entrance: accessPoint,
  keySafe: accessPoint,
  alarmPanel: accessPoint,
});
