import { createAlarmStore } from './alarms.js';
import { createIncidentStore } from './incident.js';
import { createNotepadStore } from './notepad.js';
import { createSituationStore } from './situation.js';
import { createSketchStore } from './sketch.js';

export function createIncidentStores(services) {
  const incident = createIncidentStore(services);
  const alarms = createAlarmStore({ ...services, incident });
  const situation = createSituationStore({ ...services, incident });
  const sketch = createSketchStore({ ...services, situation });
  return { incident, alarms, situation, sketch, notepad: createNotepadStore(services) };
}
