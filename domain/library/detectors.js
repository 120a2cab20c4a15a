import uniq from 'lodash/uniq.js';
import { foldText } from '../text.js';

const GROUP = String.raw`(?:[a-z]*gruppe|[a-z]*linie|schleife|mg|grp?|zone|loop|group)`;
const DEVICE = String.raw`(?:[a-z]*melder|meld|mld|detector|det|device|point|sensor)`;
const FILLER = String.raw`[\s.:#=-]*(?:(?:nummer|number|nr|no)[\s.:]*)?`;
const END = String.raw`(?![-/.:]?\d)`;

const NAMED = [
  String.raw`\b${GROUP}${FILLER}(\d{1,5})[\s,;/-]*(?:(?:smoke|heat|call) )?(?:${DEVICE}|m|nr|no)${FILLER}(\d{1,3})${END}`,
  String.raw`\b(?:${GROUP}|${DEVICE})${FILLER}(\d{1,5})(?: ?/ ?|[-.])(\d{1,3})${END}(?!\.? ?uhr)`,
].map((source) => new RegExp(source, 'g'));

const BARE = new RegExp(String.raw`(?:^|[^\w/.-])(\d{1,5}) ?/ ?(\d{1,3})\b${END}`, 'g');

/** What stands before a house number, a call sign, a date, a storey or a telephone number. */
const OTHER_NUMBER =
  /(?:strasse|str|weg|gasse|platz|allee|ring|\b(?:florian(?: \S+)?|[ht]?lf|dlk|elw|rtw|engine|unit|flat|apt|tel|am|vom|on|km|og|floor))[.:]?\s*$/;

const nameOf = ([, group, device]) => `${Number(group)}/${Number(device)}`;

/**
 * The detectors that an alarm's text names, as queries such as "14/7". Those that it calls a
 * detector come first, then other numbers of that form.
 */
export function detectorsIn(text) {
  const folded = foldText(text).replace(/\s+/g, ' ');
  const named = NAMED.flatMap((pattern) => [...folded.matchAll(pattern)]);
  const bare = [...folded.matchAll(BARE)]
    .filter(({ index }) => !OTHER_NUMBER.test(folded.slice(Math.max(0, index - 40), index + 1)))
    .map(nameOf)
    .filter((name) => name !== '24/7');
  return uniq([...named.sort((a, b) => a.index - b.index).map(nameOf), ...bare]);
}
