import mapValues from 'lodash/mapValues.js';
import { isDigits, wordSet, wordsOf } from './words.js';

/** What people put beside the name of each type of place, as in "Gasthaus Löwen". */
export const TYPE_WORDS = mapValues(
  {
    school: 'school schule grundschule primarschule kindergarten kita college university',
    health: 'hospital clinic krankenhaus spital klinik praxis apotheke pharmacy pflegeheim',
    inn: 'restaurant hotel inn pub bar cafe gasthaus gasthof gaststatte wirtshaus pension',
    hut: 'hut hutte huette berghutte shelter',
    peak: 'peak mount mt summit berg gipfel',
    water: 'lake pond see weiher teich',
    station: 'station bahnhof bhf',
    stop: 'bus stop haltestelle bushaltestelle',
    firm: 'firma fa company shop store supermarkt tankstelle',
    worship: 'church chapel kirche kapelle',
    leisure: 'park sportplatz spielplatz playground',
    crossing: 'roundabout junction kreisel kreisverkehr kreuzung',
    rescue: 'rescue point rettungspunkt rettungstreffpunkt notfallpunkt',
  },
  wordSet,
);

export const isDistanceMark = (type) => type === 'km' || type === 'mile';

/** Terms hold no punctuation, so only its digits tell km 12.5 from km 125. */
export const isOtherMark = ({ type, name }, place, words) =>
  isDistanceMark(type[place]) &&
  String(wordsOf(name[place]).filter(isDigits).sort()) !== String(words.filter(isDigits).sort());
