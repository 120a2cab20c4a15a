// What the report says of a cordon. The app shares these words.
export default {
  shape: { cordon: 'Sperrbereich' },
  cordon: {
    orOthers: '{{name}} u. a.',
    source: 'Für die erste halbe Stunde. Quelle: Emergency Response Guidebook 2024 (US DOT)',
    zone: { isolate: 'Sperrbereich', downwind: 'Schutzbereich' },
    small: 'Klein',
    large: 'Groß',
    day: 'Tag',
    night: 'Nacht',
    fire: 'Tank oder Ladung im Feuer',
    solid: 'Es ist ein Feststoff',
    onLand: 'An Land',
    inWater: 'Ins Wasser',
    containers: {
      rail: 'Kesselwagen',
      truck: 'Tankwagen oder Anhänger',
      nurseTank: 'Landwirtschaftlicher Tank',
      tonCylinders: 'Mehrere Druckfässer',
      cylindersOrTon: 'Gasflaschen oder ein Druckfass',
      cylinders: 'Mehrere Gasflaschen',
    },
  },
};
