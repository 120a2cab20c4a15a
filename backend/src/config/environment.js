import { config as loadEnvFile } from 'dotenv';
import { readConfig } from './index.js';

/** The settings of this process: its variables, then a `.env` file in the working folder. */
export function readEnvironment(overrides) {
  loadEnvFile({ quiet: true });
  return readConfig({ ...process.env, ...overrides });
}
