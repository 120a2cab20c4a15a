import { PlaceEditor } from '../admin/places/PlaceEditor.js';
import { GaugeTool } from '../hazards/gauges/GaugeTool.js';
import { PlumeTool } from '../hazards/plume/PlumeTool.js';
import { RadarTool } from '../hazards/RadarTool.js';
import { WeatherTool } from '../hazards/WeatherTool.js';
import { IncidentEditor } from '../incidents/IncidentEditor.js';
import { IncidentTool } from '../incidents/IncidentTool.js';
import { DrawTool } from '../incidents/situation/DrawTool.js';
import { ItemTool } from '../incidents/situation/ItemTool.js';
import { SymbolsTool } from '../incidents/situation/SymbolsTool.js';
import { LayerSheet } from '../info/LayerSheet.js';
import { NavigateTool } from '../route/NavigateTool.js';
import { SearchTool } from '../search/SearchPanel.js';
import { LayersSheet } from './LayersSheet.js';
import { PickPoint } from './PickPoint.js';
import { PlaceSheet } from './place/PlaceSheet.js';

/** Every sheet over the map, by the name that `openTool` and `peek` take. */
export const TOOLS = {
  place: PlaceSheet,
  layers: LayersSheet,
  pick: PickPoint,
  search: SearchTool,
  navigate: NavigateTool,
  incident: IncidentTool,
  incidentEditor: IncidentEditor,
  draw: DrawTool,
  symbols: SymbolsTool,
  situationItem: ItemTool,
  gauge: GaugeTool,
  plume: PlumeTool,
  radar: RadarTool,
  weather: WeatherTool,
  documentLayer: LayerSheet,
  editPlace: PlaceEditor,
};
