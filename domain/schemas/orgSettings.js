import { z } from 'zod';

// The definition travels with the choice, so that search need not load thousands of projections.
const grid = z.object({
  epsg: z.number().int().positive(),
  name: z.string().trim().min(1).max(80),
  definition: z.string().startsWith('+proj=').max(500),
});

export const orgSettings = z.object({
  grid: grid.nullable().default(null),
  shareDocuments: z.boolean().default(true),
});
