import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import { plainWords } from './words.js';

const PLAIN_NUMBER = /^(nr|no|n|number|nummer|numero)$/;
// As in "FlowGPM" and "GPSLatitude".
const BEFORE_HUMP = /[a-z](?=[A-Z])|[A-Z](?=[A-Z][a-z])/g;

const axis = (letter) =>
  `(point|pos|geo|gps|utm|rd|[ck]oord\\w*)? ?${letter}( ?([ck]oord\\w*|wert|wgs ?84|utm|rd|l93|lv ?95))?|[ck]oord.* ${letter}`;

// Registers keep a code under the plain name, and the words in a column such as "ort_bezeichnung".
const inWords = (names) =>
  `((nom|libelle|name) )?(${names})( ?(name?|naam|nom|bez|bezeichnung|te?xt|klartext|label|libelle))?`;

const headcount = (time) =>
  `(people|persons|occupan(ts|cy)|personen(zahl)?|belegung) ?(by|at|am|bei)? ?(${time})|(${time}) occupan(ts|cy)`;

// Each field's usual column names, the surest first, spelled as `plainWords` leaves them.
const NAMES = mapValues(
  {
    id: ['cordon id'],
    lat: [
      '(.* )?(lat|latitude|breitengrad|breedtegraad|geogr\\w* breite)( .*)?|breite',
      axis('y'),
      'northing|north|hochwert|nord(wert)?|hoch|hw|n( koord\\w*)?',
    ],
    lon: [
      '(.* )?(lon|lng|long|longitude|langengrad|lengtegraad|geogr\\w* lange)( .*)?|lange',
      axis('x'),
      'easting|east|rechtswert|ost(wert)?|rechts|rw|e( koord\\w*)?',
    ],
    position: [
      '(the |wkt )?geom(etry|etrie)?|wkt|geojson|(geo )?shape',
      'geo ?point.*|[ck]oordinate[ns]|coordinaten|coordonnees|lat(itude)? ?(lon|lng|long|longitude)|position|location|point|gps',
    ],
    kind: [
      'kind',
      'fire hydrant type|hydrant(en)? ?(kind|type?|art)|bau(art|form)',
      'type?|art|soort|nature',
      '(type?|art|soort) .*',
      'water source|emergency',
    ],
    status: [
      'status|statut',
      'zustand|condition|etat|tostand|betriebs(zustand|status)|disponibilite',
      '(?!.*\\b(date|datum)\\b)(status|statut|etat) .*|.* status',
    ],
    flowLpm: [
      'flow( ?(lpm|rate))?',
      '(?!.*\\b(date|datum|year|jahr|pressure|psi|druck|class|klasse|id)\\b)(.* )?(flow|durchfluss\\w*|leistung|\\w*menge|debit|debiet|capacity|capaciteit)( .*)?|gpm|lpm|l min|m3 h|q',
    ],
    diameterMm: [
      '(fire hydrant )?diameter( mm)?',
      '(?!.*\\b(outlet|nozzle|coupling|valve)s?\\b)(.* )?(diam(eter|etre)?|\\w*durchmesser|nennweite\\d*)( .*)?|dn|nw|(main|pipe) ?size|dimension',
    ],
    pressureBar: [
      '(fire hydrant )?pressure( bar)?',
      '(static|stati[ck] (pressure|psi)|(ruhe|netz|betriebs|wasser|statischer )?druck|pression( statiqu)?|druk|pressure|psi)( (in )?(bar|psi|kpa|mpa))?',
    ],
    inspectedOn: [
      'inspected( on)?',
      '(date (of |de )?)?(last|letzte[rs]?|derniere?|laatste) ?(insp\\w*|test\\w*|check\\w*|service\\w*|\\w*prufung|wartung|[ck]ontroll?e|keuring)( (date|datum|am))?',
      '(inspection|insp|test) ?(date|year)?|(pruf|wartungs|kontroll|inspectie)(ungs)?(datum|jahr)|(gepruft|gewartet) am|date (de )?(controle|ct|inspection)',
    ],
    ref: [
      'ref',
      '(?!objectid)(hydrant(en)?|obje[ck]t|asset|facility) ?(id|nr|no|num|number|nummer)|nr|no|number|nummer|numero',
      'id',
      '(?!haus|house|tel|phone|addr).* (nummer|numero)|(id|numero) .*',
      'fid|objectid',
    ],
    name: [
      'name',
      'nom|naam|bezeichnung|title|titel|obje[ck]t ?(name)?',
      '(?!addr|street|file|contact|str(asse)? |town|city|ort|stadt|gemeinde).* name',
    ],
    type: [
      'type?',
      'art|kind|soort|[ck]ategor(y|ie)|obje[ck]t ?(art|type?)|nutzung',
      'amenity',
      'building',
    ],
    address: ['add?ress?e?|anschrift|addr full|(street|full) address'],
    street: [inWords('(addr )?street|strassen?|str|ru|straat')],
    place: ['addr place'],
    houseNumber: ['(addr )?house ?(number|no)|(haus|hs|h) ?(nummer|nr)|huisnummer'],
    postcode: ['(addr )?post ?code|zip( code)?|plz|code postal'],
    town: [inWords('(addr )?city|town|orts?|stadt|gemeinde|ville|commune|(woon)?plaats')],
    hazards: ['(special )?hazards?|(besondere )?gefahr(en)?|dangers?|risks?'],
    hazardNote: ['hazard ?(notes?|details)|gefahrenhinweise?'],
    contacts: ['contacts?( (name|person))?|key ?holder|ansprech(partner(in)?|person)|kontakte?'],
    phone: ['(contact )?(tele)?phone( (number|no))?|tel(efon)? ?(nr|nummer)?|rufnummer'],
    peopleByDay: [headcount('day(time)?|tag|tags|tagsuber')],
    peopleByNight: [headcount('night(time)?|nachts?')],
    entrance: ['(main )?entrance|(haupt|fe?urwehr)?(zugang|eingang|zufahrt)'],
    keySafe: ['key ?(safe|box)|knox ?box|(fe?urwehr)?schlussel(depot|kasten|tresor)|fsd'],
    alarmPanel: ['(fire )?alarm ?panel|facp|brandmelder?zentrale|bmz'],
    notes: [
      'notes?',
      '(bemerkung|notiz|opmerking)(en)?|hinweise?|(remark|remarqu|comment)s?|description|beschreibung|desc|cmt',
    ],
  },
  (patterns) => patterns.map((pattern) => new RegExp(`^(${pattern})$`)),
);

const rankAs = (field, name) => NAMES[field].findIndex((pattern) => pattern.test(name));
const fieldNamed = (name) => Object.keys(NAMES).find((field) => rankAs(field, name) >= 0);

function bareName(header) {
  // GIS programs add the column's type or unit: "BAUART (string)", "X,N,19,6".
  const bare = header.slice(0, 100).replace(/,[CNDFL],\d.*|\s*[([].*/, '');
  const name = plainWords(bare);
  const parted = bare.replace(BEFORE_HUMP, '$& ');
  return parted === bare || fieldNamed(name) ? name : plainWords(parted);
}

// After the street, a plain number is the house's and not the place's own.
const namesOf = (headers) =>
  headers
    .map(bareName)
    .map((name, at, names) =>
      PLAIN_NUMBER.test(name) && at > 0 && rankAs('street', names[at - 1]) >= 0
        ? 'house number'
        : name,
    );

/** The columns whose names fit `field`, as `{ column, rank }`, the best first. */
export function columnsNamed(field, headers) {
  const ranked = namesOf(headers).map((name, column) => ({ column, rank: rankAs(field, name) }));
  return sortBy(
    ranked.filter(({ rank }) => rank >= 0),
    'rank',
  );
}

/** How many different fields a row of cells names, which tells a header from a title. */
export const countFieldNames = (cells) =>
  new Set(cells.map(bareName).map(fieldNamed).filter(Boolean)).size;
