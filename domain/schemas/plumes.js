import { z } from 'zod';
import { id, lat, lon } from './fields.js';

export const plumeRun = z.object({
  incidentId: id,
  lat,
  lon,
  rateGs: z.number().min(0.1).max(10_000),
  windSpeedMs: z.number().min(0).max(60),
  windDirDeg: z.number().min(0).max(360),
  stability: z.enum(['A', 'B', 'C', 'D', 'E', 'F']),
});
