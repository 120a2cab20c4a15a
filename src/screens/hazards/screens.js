import { FeedsScreen } from './FeedsScreen.js';
import { GaugeScreen } from './gauges/GaugeScreen.js';
import { GaugesScreen } from './gauges/GaugesScreen.js';

export const hazardsScreens = { Gauges: GaugesScreen, Gauge: GaugeScreen, Feeds: FeedsScreen };
