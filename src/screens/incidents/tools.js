import { IncidentEditor } from './IncidentEditor.js';
import { IncidentTool } from './IncidentTool.js';
import { DrawTool } from './situation/DrawTool.js';
import { ItemTool } from './situation/ItemTool.js';
import { SymbolsTool } from './situation/SymbolsTool.js';

export const incidentsTools = {
  incident: IncidentTool,
  incidentEditor: IncidentEditor,
  draw: DrawTool,
  symbols: SymbolsTool,
  situationItem: ItemTool,
};
