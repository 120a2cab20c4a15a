import { GaugeTool } from './gauges/GaugeTool.js';
import { PlumeTool } from './plume/PlumeTool.js';
import { RadarTool } from './RadarTool.js';
import { WeatherTool } from './WeatherTool.js';

export const hazardsTools = {
  gauge: GaugeTool,
  plume: PlumeTool,
  radar: RadarTool,
  weather: WeatherTool,
};
