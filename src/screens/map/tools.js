import { PlaceEditor } from '../admin/places/PlaceEditor.js';
import { CordonTool } from '../hazards/cordon/CordonTool.js';
import { GaugeTool } from '../hazards/gauges/GaugeScreen.js';
import { PlumeTool } from '../hazards/plume/PlumeTool.js';
import { RadarTool } from '../hazards/RadarTool.js';
import { WeatherTool } from '../hazards/WeatherTool.js';
import { BoardTool } from '../incidents/board/BoardTool.js';
import { IncidentEditor } from '../incidents/IncidentEditor.js';
import { IncidentTool } from '../incidents/IncidentTool.js';
import { DrawTool } from '../incidents/situation/DrawTool.js';
import { ItemTool } from '../incidents/situation/ItemTool.js';
import { SymbolsTool } from '../incidents/situation/SymbolsTool.js';
import { LayerSheet } from '../info/LayerSheet.js';
import { PlanSheet } from '../info/PlanSheet.js';
import { ClosureEditor } from '../route/closures/ClosureEditor.js';
import { ClosuresTool } from '../route/closures/ClosuresTool.js';
import { NavigateTool } from '../route/NavigateTool.js';
import { SearchTool } from '../search/SearchPanel.js';
import { LayersSheet } from './LayersSheet.js';
import { PickPoint } from './PickPoint.js';
import { PlaceSheet } from './place/PlaceSheet.js';

/**
 * Every tool of the map, by the name that `openTool` and `peek` take. `Sheet` gets their params.
 * - `passing`: it holds nothing to come back to, so the next sheet or a tap on the map closes it.
 * - `closesOnTap`: a tap on the map closes it, but it waits under the next sheet.
 * - `button`: the bottom bar offers it from that role up, with the words `map.bar.NAME`.
 */
export const TOOLS = {
  place: { Sheet: PlaceSheet, closesOnTap: true },
  layers: { Sheet: LayersSheet, passing: true },
  pick: { Sheet: PickPoint },
  search: { Sheet: SearchTool, passing: true },
  navigate: { Sheet: NavigateTool, button: { icon: 'navigate', role: 'member' } },
  closures: { Sheet: ClosuresTool, closesOnTap: true },
  closureEditor: { Sheet: ClosureEditor },
  incident: { Sheet: IncidentTool },
  incidentEditor: { Sheet: IncidentEditor },
  board: { Sheet: BoardTool },
  draw: { Sheet: DrawTool, button: { icon: 'pencil', role: 'commander' } },
  symbols: { Sheet: SymbolsTool, button: { icon: 'shapes', role: 'commander' } },
  situationItem: { Sheet: ItemTool },
  gauge: { Sheet: GaugeTool, passing: true },
  plume: { Sheet: PlumeTool },
  cordon: { Sheet: CordonTool },
  radar: { Sheet: RadarTool },
  weather: { Sheet: WeatherTool, passing: true },
  documentLayer: { Sheet: LayerSheet },
  plan: { Sheet: PlanSheet },
  editPlace: { Sheet: PlaceEditor },
};
