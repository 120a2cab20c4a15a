import { describe } from 'node:test';
import { sharedBackend } from '../../backend/test/support/index.js';
import { createMemoryBackend } from '../backend/index.js';
import { accountsContract } from './backend/accounts.mjs';
import { conflictsContract } from './backend/conflicts.mjs';
import { dataContract } from './backend/data.mjs';
import { liveContract } from './backend/live.mjs';
import { restoreContract } from './backend/restore.mjs';
import { retriesContract } from './backend/retries.mjs';
import { streamsContract } from './backend/streams.mjs';
import { switchesContract } from './backend/switches.mjs';
import { syncContract } from './backend/sync.mjs';

const CONTRACTS = [
  accountsContract,
  syncContract,
  conflictsContract,
  retriesContract,
  restoreContract,
  streamsContract,
  liveContract,
  dataContract,
];

const real = await sharedBackend();

for (const [name, backend] of Object.entries({ real, 'in-memory': createMemoryBackend() })) {
  describe(`the ${name} backend`, () => {
    for (const contract of CONTRACTS) contract(backend);
  });
}

describe('the switches of the in-memory backend', () => switchesContract(createMemoryBackend));
