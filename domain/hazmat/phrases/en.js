// What the report says of a cordon. The app shares these words.
export default {
  shape: { cordon: 'Isolation zone' },
  cordon: {
    orOthers: '{{name}} or similar',
    source: 'For the first half hour. Source: Emergency Response Guidebook 2024 (US DOT)',
    zone: { isolate: 'Isolation zone', downwind: 'Downwind area' },
    small: 'Small',
    large: 'Large',
    day: 'Day',
    night: 'Night',
    fire: 'Tank or cargo in a fire',
    solid: 'It is a solid',
    onLand: 'On land',
    inWater: 'In water',
    containers: {
      rail: 'Rail tank car',
      truck: 'Tank truck or trailer',
      nurseTank: 'Agricultural nurse tank',
      tonCylinders: 'Several ton cylinders',
      cylindersOrTon: 'Small cylinders, or one ton cylinder',
      cylinders: 'Several small cylinders',
    },
  },
};
