import { createPool } from './createPool.js';
import { migrateDatabase } from './migrateDatabase.js';

export function createConnectionError(cause) {
  return new Error(`Cannot use the database at DATABASE_URL: ${cause.message || cause.code}`, {
    cause,
  });
}

/** Returns a pool for a database that answers and has every migration. */
export async function openDatabase(config, logger) {
  const pool = createPool(config, logger);
  try {
    await pool.query('SELECT 1');
  } catch (cause) {
    await pool.end();
    throw createConnectionError(cause);
  }
  await migrateDatabase(config.databaseUrl);
  return pool;
}
