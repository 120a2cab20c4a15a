// Drawn by dev/scripts/draw-map-icons.mjs.
export const mapImages = {
  heading: require('./heading.png'),
  'hydrant-cistern-defect': require('./hydrant-cistern-defect.png'),
  'hydrant-cistern': require('./hydrant-cistern.png'),
  'hydrant-open_water-defect': require('./hydrant-open_water-defect.png'),
  'hydrant-open_water': require('./hydrant-open_water.png'),
  'hydrant-pillar-defect': require('./hydrant-pillar-defect.png'),
  'hydrant-pillar': require('./hydrant-pillar.png'),
  'hydrant-underground-defect': require('./hydrant-underground-defect.png'),
  'hydrant-underground': require('./hydrant-underground.png'),
  'object-building': require('./object-building.png'),
  'object-hospital': require('./object-hospital.png'),
  'object-industry': require('./object-industry.png'),
  'object-other': require('./object-other.png'),
  'object-school': require('./object-school.png'),
  'object-site': require('./object-site.png'),
  pin: require('./pin.png'),
};
