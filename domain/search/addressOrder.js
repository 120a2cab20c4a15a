import { iso1A2Code } from '@rapideditor/country-coder';
import { wordSet } from './words.js';

const NUMBER_FIRST = wordSet(`AU BD BS BZ CA DZ EG FJ FR GB GH IE IN JM KE LK LU MA MC MT MY NG NZ
  PH PK SA SG SN TH TN TT US VN ZA ZW`);

/** Whether the country at a point writes "2001 Fleet Street" rather than "Städtle 38". */
export const writesNumberFirst = ({ lat, lon }) => NUMBER_FIRST.has(iso1A2Code([lon, lat]));
