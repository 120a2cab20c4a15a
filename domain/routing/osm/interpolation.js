import range from 'lodash/range.js';
import { metresAlong, pointAlong } from '../lines.js';

const STEPS = new Map(Object.entries({ all: 1, odd: 2, even: 2 }));
const WIDEST_SPAN = 500;

/** The houses that an `addr:interpolation` way implies between those of its nodes with a number. */
export function interpolate({ rule, refs }, housesByNode, pointsOf) {
  const step = STEPS.get(rule);
  if (!step) return [];
  const known = range(refs.length).filter((i) =>
    /^\d{1,6}$/.test(housesByNode.get(refs[i])?.number),
  );
  return known.slice(1).flatMap((end, i) => {
    const house = housesByNode.get(refs[known[i]]);
    const first = Number(house.number);
    const span = Number(housesByNode.get(refs[end]).number) - first;
    if (span === 0 || Math.abs(span) > WIDEST_SPAN) return [];
    const line = pointsOf(refs.slice(known[i], end + 1));
    const metres = metresAlong(line);
    const stride = step * Math.sign(span);
    return range(stride, span, stride).map((offset) => ({
      ...house,
      ...pointAlong(line, (metres.at(-1) * offset) / span, metres),
      number: String(first + offset),
    }));
  });
}
