/** What an admin looks after: its icon, and the route that leads there. */
export const AREAS = {
  regions: { icon: 'map', route: ['Regions'] },
  mapData: { icon: 'trail-sign', route: ['MapData'] },
  hydrants: { icon: 'water', route: ['AdminPlaces', { collection: 'hydrants' }] },
  objects: { icon: 'business', route: ['AdminPlaces', { collection: 'objects' }] },
  documents: { icon: 'documents', route: ['Info'] },
  users: { icon: 'people', route: ['Users'] },
  incidents: { icon: 'flame', route: ['Incidents'] },
  vehicles: { icon: 'bus', route: ['Vehicles'] },
  devices: { icon: 'phone-portrait', route: ['Devices'] },
  keys: { icon: 'key', route: ['IntakeKeys'] },
  feeds: { icon: 'rainy', route: ['Feeds'] },
  orgSettings: { icon: 'options', route: ['OrgSettings'] },
  record: { icon: 'receipt', route: ['AdminRecord'] },
};
