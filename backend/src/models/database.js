import pg from 'pg';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export const connectionOptions = ({ databaseUrl }) => ({
  connectionString: databaseUrl,
  application_name: 'cordon',
  connectionTimeoutMillis: 15_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // A server that vanishes inside a transaction must not hold its organization's lock for long.
  idle_in_transaction_session_timeout: 60_000,
  types,
});

const LOST_CODES = /^(08|53300|55000|57P0|25P03|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|EAI_)/;
// pg gives these no code.
const LOST_MESSAGES = /^(Connection terminated|timeout exceeded when|Client .* not queryable)/;

/** Whether an error means that the database is out of reach, so that a later try may succeed. */
export const isConnectionLoss = (error) =>
  LOST_CODES.test(error.code) || LOST_MESSAGES.test(error.message);

/** Adds `rows`, which gives a query's rows, and `row`, which gives its first or null. */
const withReaders = (db) =>
  Object.assign(db, {
    rows: async (...query) => (await db.query(...query)).rows,
    row: async (...query) => (await db.rows(...query))[0] ?? null,
  });

export function openDatabase(config, log) {
  const pool = new pg.Pool({ ...connectionOptions(config), max: config.poolSize });
  pool.on('error', (error) => log.error(`Lost a database connection: ${error.message}`));
  // A connection that breaks while in use fails its next query, which is where it is handled.
  pool.on('connect', (client) => client.on('error', () => {}));

  async function transaction(work) {
    const client = await pool.connect();
    const db = { query: (...args) => client.query(...args), transaction: (inner) => inner(db) };
    let broken;
    try {
      await client.query('BEGIN');
      const result = await work(withReaders(db));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((failure) => (broken = failure));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return withReaders({
    query: (...args) => pool.query(...args),
    transaction,
    close: () => pool.end(),
  });
}

export const pingDatabase = (db) => db.query('SELECT 1');
