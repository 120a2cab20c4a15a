import { bboxOf } from '../../../domain/geo.js';

const corners = ({ bbox: [west, south, east, north] }) => [
  { lat: south, lon: west },
  { lat: north, lon: east },
];

/** Where an organization works: its required regions, else all of them, else its places. */
export function homeBbox({ regions, objects, hydrants, loaded }) {
  if (!loaded.regions) return null;
  const required = regions.filter((region) => region.required);
  const points = [required.flatMap(corners), regions.flatMap(corners), objects, hydrants].find(
    (list) => list.length,
  );
  return points ? bboxOf(points) : null;
}
