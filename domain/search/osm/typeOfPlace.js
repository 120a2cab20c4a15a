import { wordSet } from '../words.js';

// The first line that fits gives the type. A line without values takes any.
const TYPES = [
  ['rescue', 'highway', 'emergency_access_point'],
  ['rescue', 'emergency', 'access_point'],
  ['district', 'place', 'borough suburb quarter neighbourhood hamlet'],
  [
    null,
    'place',
    'country state region county municipality city town village square isolated_dwelling farm locality',
  ],
  ['school', 'amenity', 'school kindergarten childcare college university'],
  ['health', 'amenity', 'hospital clinic doctors dentist pharmacy nursing_home social_facility'],
  ['hut', 'tourism', 'alpine_hut wilderness_hut'],
  ['inn', 'amenity', 'restaurant cafe pub bar fast_food biergarten nightclub'],
  ['inn', 'tourism', 'hotel motel hostel guest_house camp_site'],
  ['worship', 'amenity', 'place_of_worship monastery'],
  ['station', 'railway', 'station halt'],
  ['station', 'amenity', 'bus_station ferry_terminal'],
  ['station', 'aerialway', 'station'],
  ['station', 'aeroway', 'aerodrome heliport helipad terminal'],
  ['stop', 'highway', 'bus_stop'],
  ['stop', 'railway', 'tram_stop'],
  [null, 'public_transport', 'platform stop_position stop_area'],
  ['hut', 'amenity', 'shelter'],
  ['peak', 'natural', 'peak hill saddle volcano'],
  ['water', 'natural', 'water bay spring wetland beach'],
  ['water', 'landuse', 'reservoir basin'],
  ['water', 'waterway', 'dam weir waterfall lock_gate dock'],
  ['sign', 'tourism', 'information'],
  ['firm', 'amenity', 'fuel bank post_office car_wash'],
  ['firm', 'landuse', 'industrial commercial retail farmyard quarry'],
  ['firm', 'man_made', 'works'],
  ...['shop', 'office', 'craft', 'industrial'].map((key) => ['firm', key]),
  [null, 'highway'],
  ['crossing', 'junction'],
  ['health', 'healthcare'],
  ['leisure', 'leisure'],
  ['other', 'power', 'plant substation'],
  ...['amenity', 'tourism', 'historic', 'building', 'man_made', 'natural', 'landuse'].map((key) => [
    'other',
    key,
  ]),
].map(([type, key, values]) => ({ type, key, values: values && wordSet(values) }));

/** What kind of named place OpenStreetMap's tags describe, if any. */
export const typeOfPlace = (tags) =>
  TYPES.find(({ key, values }) => tags[key] && (!values || values.has(tags[key])))?.type;
