import { randomBytes } from 'node:crypto';

import { loadBank } from '../../content/loadBank.js';
import {
  createDatabase,
  readDevEnvironment,
  replaceDatabaseName,
} from '../../dev/localDatabases.js';
import { importBank } from '../../src/content/importBank.js';
import { createLogger } from '../../src/createLogger.js';
import { openDatabase } from '../../src/database/openDatabase.js';

export const TEST_CHAPTERS = ['exponents-and-logarithms', '20-differentiation-rules'];

/** Creates a database on the server at DATABASE_URL: empty, or a copy of `templateUrl`. */
export async function createTestDatabase(templateUrl) {
  const databaseName = `secantly_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(readDevEnvironment().DATABASE_URL, databaseName);
  await createDatabase(databaseUrl, { templateUrl });
  return databaseUrl;
}

/** Creates the migrated database, with `TEST_CHAPTERS` published, that each test file copies. */
export async function createTemplateDatabase() {
  const databaseUrl = await createTestDatabase();
  const pool = await openDatabase({ databaseUrl }, createLogger('silent'));
  await importBank(pool, await loadBank(TEST_CHAPTERS), 'published');
  await pool.query('ANALYZE');
  await pool.end();
  return databaseUrl;
}
