import { destination } from '../../../domain/geo.js';
import {
  featureCollection,
  lineFeature,
  pointFeature,
  polygonFeature,
  toPosition,
} from '../../../domain/geojson.js';

/** The arrangements for a street festival around `center`, as the bytes of a GeoJSON file. */
export function festivalLayer(center) {
  const at = (metres, courseDeg) => destination(center, metres, courseDeg);
  const through = (...points) => points.map((point) => toPosition(at(...point)));
  const grounds = through([260, 20], [330, 70], [240, 130], [90, 200], [150, 310], [260, 20]);
  const features = [
    polygonFeature([grounds], {
      name: 'Festival grounds',
      Visitors: 'Up to 8,000',
      Open: 'Friday to Sunday, 11:00 to 23:00',
    }),
    lineFeature(through([420, 290], [150, 310], [170, 75]), {
      name: 'Rescue lane',
      Width: '4 m, kept free',
      stroke: '#2e8540',
    }),
    pointFeature(at(210, 45), {
      name: 'First aid post',
      Staff: '4 paramedics',
      'marker-color': '#d32f2f',
    }),
    pointFeature(at(200, 115), { name: 'Food stalls', Hazard: '24 propane bottles of 11 kg' }),
    pointFeature(at(420, 290), {
      name: 'Staging area',
      Room: '12 vehicles',
      'marker-color': '#2e8540',
    }),
  ];
  return Buffer.from(JSON.stringify(featureCollection(features)));
}
