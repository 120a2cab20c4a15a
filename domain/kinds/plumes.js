import { formatPoint } from '../coordinates.js';
import { feature } from '../geojson.js';
import { cautionAreaOf, CONTOUR_COLORS, plumeContours, releaseOf } from '../plume.js';
import { plumeRun } from '../schemas/plumes.js';
import { exported, PART_OF_INCIDENT } from './incidents.js';

const EXPORTED = ['gas', 'rateGs', 'windSpeedMs', 'windDirDeg', 'stability', 'updatedAt'];

function marks(run, { t, format }) {
  const area = ({ geometry, properties: { reachM, cut } }) => ({
    geometry,
    detail: t(cut ? 'report.beyond' : 'report.reach', { distance: format.distance(reachM) }),
    // A plume reaches kilometres beyond the scene.
    farReaching: { heading: t('shape.plume'), notice: t('report.estimate') },
  });
  return [
    ...run.contours.features.map((contour, level) => ({
      ...area(contour),
      name: `${t('shape.plume')} ${format.number(contour.properties.thresholdMgM3, 3)} mg/m³`,
      shape: 'plume',
      color: CONTOUR_COLORS[level],
    })),
    {
      ...area(cautionAreaOf(run)),
      name: t('report.caution'),
      shape: 'circle',
      color: CONTOUR_COLORS[0],
    },
  ];
}

export const plumes = {
  ...PART_OF_INCIDENT,
  schema: plumeRun,
  together: [
    ['windSpeedMs', 'windDirDeg', 'windAt'],
    ['thresholds', 'gas'],
  ],
  derived: { contours: (run) => plumeContours(releaseOf(run)) },
  icon: 'cloud-outline',
  facts: (run, { format }) => ({
    release: `${format.number(run.rateGs, 1)} g/s`,
    wind: `${format.windSpeed(run.windSpeedMs)} · ${format.number(run.windDirDeg)}° · ${run.stability}`,
    thresholds: `${run.thresholds.map((level) => format.number(level, 3)).join(' / ')} mg/m³`,
    position: formatPoint(run),
  }),
  logSubject: () => ({ shape: 'plume' }),
  features: (run) =>
    run.contours.features.map(({ geometry, properties }) =>
      feature(geometry, { ...exported('plume', run, EXPORTED), ...properties }),
    ),
  marks,
  obstacles(run) {
    const { lat, lon, windDirDeg } = run;
    const { geometry, properties } = cautionAreaOf(run);
    return [
      { kind: 'plume', geometry, source: { lat, lon }, ...(!properties.calm && { windDirDeg }) },
    ];
  },
};
