export const LAYER_ICONS = {
  weather: 'partly-sunny',
  radar: 'rainy',
  plume: 'cloud',
  gauges: 'analytics',
};
