/** 'local' until the server has the record, 'conflict' for a losing copy, otherwise 'synced'. */
export const syncStateOf = (record) => record.syncState ?? 'synced';
