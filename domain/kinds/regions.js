import { bboxRing, polygonFeature } from '../geojson.js';
import { region } from '../schemas/regions.js';

export const regions = {
  schema: region,
  writer: 'admin',
  derived: { sizeMb: (area) => region.safeParse(area).data?.sizeMb ?? area.sizeMb },
  icon: 'map-outline',
  name: ({ name }) => name,
  facts: ({ name, bbox, minZoom, maxZoom, required }, { t }) => ({
    name,
    area: bbox.map((edge) => edge.toFixed(4)).join(', '),
    zoom: `${minZoom}–${maxZoom}`,
    required: t(required ? 'conflict.yes' : 'conflict.no'),
  }),
  features: ({ bbox }) => [polygonFeature([bboxRing(bbox)])],
};

/** The roads, addresses and map detail that the server has cut for the region of the same id. */
export const mapData = { files: ['roads', 'addresses', 'detail'] };
