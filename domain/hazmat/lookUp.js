import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import once from 'lodash/once.js';
import { GUIDES, MATERIALS, TABLE_1, TABLE_3 } from './tables.js';

const SPILLED = /^(.*?)(?: \(when spilled (in water|on land)\))?$/;

const rowsOf = (table, read) => table.split('\n').map((line) => read(line.split('|')));

function byNumber(rows) {
  const groups = once(() => new Map(Object.entries(groupBy(rows(), 'un'))));
  return (un) => groups().get(un) ?? [];
}

/** Explosives are listed without a number, so their `un` is empty. */
export const allMaterials = once(() =>
  rowsOf(MATERIALS, ([un, guide, name]) => ({
    un,
    name,
    guide: guide.slice(0, 3),
    polymerizes: guide.endsWith('P'),
  })),
);

export const materialsNumbered = byNumber(allMaterials);

export const toxicRows = byNumber(() =>
  rowsOf(TABLE_1, ([un, title, ...cells]) => {
    const [, name, spilled] = SPILLED.exec(title.toLowerCase());
    return { un, name, spilled, small: cells.slice(0, 3), large: cells.slice(3) };
  }),
);

export const containerRows = byNumber(() =>
  rowsOf(TABLE_3, ([un, container, isolateM, ...km]) => ({
    un,
    container,
    isolateM,
    day: km.slice(0, 3),
    night: km.slice(3),
  })),
);

const guides = once(() =>
  keyBy(
    rowsOf(GUIDES, ([guide, isolateM, solidM, largeM, shape, fireM]) => ({
      guide,
      isolateM: Number(isolateM),
      solidM: Number(solidM || isolateM),
      largeAroundM: shape === 'all_round' ? Number(largeM) : 0,
      largeDownwindM: shape === 'downwind' ? Number(largeM) : 0,
      fireM: Number(fireM),
    })),
    'guide',
  ),
);

export const guideOf = ({ guide }) => guides()[guide];
