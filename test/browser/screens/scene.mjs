import { destination } from '../../../domain/geo.js';
import { toPosition } from '../../../domain/geojson.js';
import { circleAround } from '../../../domain/situation/shapes.js';
import { pushRecords } from '../incidents/steps.mjs';

const [RED, BLUE] = ['#e53935', '#1565c0'];

/** A fire at the demo's first object, with the situation that a commander would have drawn. */
export async function stageFire(station, title = 'Warehouse fire') {
  const request = await station.as('commander');
  const [{ lat, lon, address }] = station.town.objects;
  const createdAt = new Date(Date.now() - 14 * 60_000).toISOString();
  const [fire] = await pushRecords(request, 'incidents', [
    { title, keyword: 'Fire 3', address, lat, lon, createdAt },
  ]);
  const at = (metres, course) => destination(fire, metres, course);
  const line = (...points) => points.map(toPosition);
  const add = (collection, list) =>
    pushRecords(
      request,
      collection,
      list.map((item) => ({ incidentId: fire.id, ...item })),
    );

  const corners = [35, 125, 215, 305, 35].map((course) => at(42, course));
  await add('drawings', [
    { kind: 'polygon', color: RED, ...circleAround(fire, 100) },
    { kind: 'polygon', color: RED, geometry: { type: 'Polygon', coordinates: [line(...corners)] } },
    {
      kind: 'arrow',
      color: BLUE,
      geometry: { type: 'LineString', coordinates: line(at(125, 218), at(55, 215)) },
    },
  ]);
  await add('symbols', [
    { symbolCode: 'engine', label: 'Engine 1', ...at(155, 220) },
    { symbolCode: 'ladder', label: 'Ladder 2', ...at(150, 28) },
    { symbolCode: 'command-post', label: 'Command', ...at(205, 178) },
  ]);
  return fire;
}
