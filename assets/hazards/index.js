export const hazardImages = {
  'gas-source': require('./gas-source.png'),
  'gauge-falling': require('./gauge-falling.png'),
  'gauge-rising': require('./gauge-rising.png'),
  'gauge-stale': require('./gauge-stale.png'),
  'gauge-steady': require('./gauge-steady.png'),
  'gauge-unknown': require('./gauge-unknown.png'),
};
