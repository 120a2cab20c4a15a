import compact from 'lodash/compact.js';
import { formatPoint } from '../coordinates.js';
import { feature } from '../geojson.js';
import { isolationFor, reachesFurther } from '../hazmat.js';
import { zonesOf } from '../hazmat/areas.js';
import { downwindWords, materialTitle, shortName } from '../hazmat/words.js';
import { cordon as schema } from '../schemas/cordons.js';
import { exported, PART_OF_INCIDENT } from './incidents.js';

const EXPORTED = ['un', 'material', 'isolateM', 'downwindM', 'further', 'windDirDeg', 'updatedAt'];

const spillWords = ({ large, night, fire, solid, inWater, container }, t) =>
  compact([
    t(large ? 'cordon.large' : 'cordon.small'),
    t(night ? 'cordon.night' : 'cordon.day'),
    fire && t('cordon.fire'),
    solid && t('cordon.solid'),
    inWater !== null && t(inWater ? 'cordon.inWater' : 'cordon.onLand'),
    container && t(`cordon.containers.${container}`),
  ]).join(', ');

function marks(cordon, text) {
  const { t, format } = text;
  const reach = {
    isolate: format.distance(cordon.isolateM),
    downwind: downwindWords(cordon, text),
  };
  const heading = `${materialTitle(cordon, text)} (${spillWords(cordon, t)})`;
  return zonesOf(cordon).map(({ geometry, properties: { zone, color } }) => ({
    name: `${t(`cordon.zone.${zone}`)}, ${shortName(cordon)}`,
    detail: reach[zone],
    geometry,
    shape: 'circle',
    color,
    farReaching: { heading, notice: t('cordon.source') },
  }));
}

export const cordons = {
  ...PART_OF_INCIDENT,
  schema,
  together: [
    ['un', 'material'],
    ['wind', 'windDirDeg', 'windAt'],
  ],
  derived: {
    isolateM: (cordon) => isolationFor(cordon).isolateM,
    downwindM: (cordon) => isolationFor(cordon).downwindM,
    further: reachesFurther,
  },
  icon: 'flask-outline',
  name: shortName,
  facts: (cordon, text) => ({
    material: materialTitle(cordon, text),
    release: spillWords(cordon, text.t),
    wind: compact([
      cordon.wind && text.t(`cordon.winds.${cordon.wind}`),
      cordon.windDirDeg !== null && `${text.format.number(cordon.windDirDeg)}°`,
    ]).join(' · '),
    position: formatPoint(cordon),
  }),
  logSubject: (cordon) => ({ shape: 'cordon', radiusM: cordon.isolateM, text: shortName(cordon) }),
  features: (cordon) =>
    zonesOf(cordon).map(({ geometry, properties: { zone } }) =>
      feature(geometry, { ...exported('cordon', cordon, EXPORTED), zone }),
    ),
  marks,
  obstacles(cordon) {
    const { lat, lon, windDirDeg } = cordon;
    return zonesOf(cordon).map(({ geometry, properties: { zone } }) => ({
      kind: zone === 'isolate' ? 'danger' : 'downwind',
      geometry,
      source: { lat, lon },
      ...(windDirDeg !== null && { windDirDeg }),
    }));
  },
};
