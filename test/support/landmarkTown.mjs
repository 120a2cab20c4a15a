import { destination } from '../../domain/geo.js';

/** Two invented villages and a motorway as OSM `nodes` and `ways`. `at(east, north)` takes metres. */
export function landmarkTown(origin = { lat: 47.1, lon: 8.5 }) {
  const at = (east, north) => destination(destination(origin, east, 90), north, 0);
  const nodes = new Map();
  const ways = [];
  function node(east, north, tags) {
    const key = `${east} ${north}`;
    if (!nodes.has(key)) nodes.set(key, { type: 'node', id: nodes.size + 1, ...at(east, north) });
    return Object.assign(nodes.get(key), tags && { tags }).id;
  }
  const way = (tags, line) =>
    ways.push({
      type: 'way',
      id: ways.length + 1,
      tags,
      refs: line.split(', ').map((pair) => node(...pair.split(' ').map(Number))),
    });
  const road = (name, line) => way({ highway: 'residential', name }, line);
  const house = (east, north, street, number, city = 'Altdorf', postcode = '6460') =>
    node(east, north, {
      'addr:street': street,
      'addr:housenumber': number,
      'addr:city': city,
      'addr:postcode': postcode,
    });

  road('Marktstrasse', '0 0, 300 0, 600 0, 980 0');
  road('Mühlegasse', '300 0, 300 300');
  road('Bogenweg', '0 0, 0 -200, 600 -200, 600 0');
  way({ highway: 'primary', junction: 'roundabout' }, '980 0, 1000 -20, 1020 0');
  way({ highway: 'primary', junction: 'roundabout' }, '1020 0, 1000 20, 980 0');
  road('North 5th Street', '1000 20, 1000 500, 1000 900');
  road('Fleet Street', '1000 500, 1400 500');
  for (const [east, number] of [
    [100, '2'],
    [140, '19'],
    [200, '36'],
    [230, '38'],
    [20, '7'],
    [800, '7'],
  ])
    house(east, 15, 'Marktstrasse', number);
  for (const [east, number] of [
    [1050, '2001'],
    [1100, '2041'],
    [1150, '2099'],
    [1350, '2101'],
  ])
    house(east, 515, 'Fleet Street', number);
  house(1015, 700, 'North 5th Street', '12');
  node(310, 250, { amenity: 'restaurant', name: 'Restaurant Trotte' });
  node(320, 100, { amenity: 'pub', name: 'Löwen' });
  node(500, 20, { shop: 'supermarket', name: 'Konsum' });
  node(400, 5, { highway: 'bus_stop', name: 'Mühlegasse' });
  node(0, 400, { place: 'suburb', name: 'Oberdorf' });
  node(0, 3000, { natural: 'peak', name: 'Grauspitz' });
  way({ tourism: 'alpine_hut', name: 'Grauhütte' }, '0 2000, 20 2000, 20 2020, 0 2000');
  node(200, 2000, { tourism: 'information', name: 'Grauhütte' });
  node(500, 2500, { highway: 'emergency_access_point', ref: 'AD-104' });
  way({ landuse: 'forest', name: 'Bannwald' }, '-3000 0, -500 0, -500 3000, -3000 0');

  road('Marktstrasse', '6000 0, 6400 0');
  road('Trotte', '6400 0, 6400 300');
  house(6100, 15, 'Marktstrasse', '19', 'Neudorf', '6470');
  node(6200, 20, { shop: 'supermarket', name: 'Konsum' });

  way({ highway: 'motorway', ref: 'A 13' }, '2000 0, 2000 500, 2000 1000, 2000 2000');
  way({ highway: 'motorway', ref: 'A 13' }, '1980 2000, 1980 1500, 1980 0');
  node(2000, 500, { highway: 'motorway_junction', ref: '9', name: 'Riedwies' });
  node(1980, 1500, { highway: 'motorway_junction', ref: '9', name: 'Riedwies' });
  node(2000, 1000, { highway: 'milestone', distance: '12.5' });
  node(2000, 2000, { highway: 'milestone', distance: '125.0' });
  return { nodes: [...nodes.values()], ways, relations: [], at };
}
