import pg from 'pg';

import { readEnvironment } from '../src/config.js';
import { createConnectionError } from '../src/database/openDatabase.js';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/secantly_dev';
const UNKNOWN_DATABASE_ERROR_CODE = '3D000';

export function readDevEnvironment() {
  return { DATABASE_URL: DEFAULT_DATABASE_URL, ...readEnvironment() };
}

/** Returns `databaseUrl` with its database replaced by `databaseName`. */
export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(databaseUrl, statement) {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement).catch((cause) => {
    throw createConnectionError(cause);
  });
}

const quoteDatabaseName = (databaseUrl) =>
  pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));

export function createDatabase(databaseUrl, { templateUrl } = {}) {
  const template = templateUrl ? `TEMPLATE ${quoteDatabaseName(templateUrl)}` : '';
  return runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} ${template}`,
  );
}

export function dropDatabase(databaseUrl) {
  return runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_ERROR_CODE) throw createConnectionError(error);
    await createDatabase(databaseUrl);
  }
}
