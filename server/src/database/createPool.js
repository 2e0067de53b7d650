import { Socket } from 'node:net';

import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
/** A new connection must prepare and plan every statement again. pg's default is 10 seconds. */
const IDLE_TIMEOUT_MS = 300_000;
const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

/** Rows hold what the API sends. By default, pg parses `date` as local midnight and counts as text. */
const TYPE_PARSERS = {
  [builtins.DATE]: (text) => text,
  [builtins.TIMESTAMPTZ]: (text) => parseTimestamp(text).toISOString(),
  [builtins.INT8]: Number,
  [builtins.NUMERIC]: Number,
};

/** pg corks the socket around each query. Uncorking a tick later sends a pipeline in one system call. */
class CoalescingSocket extends Socket {
  uncork() {
    process.nextTick(() => super.uncork());
  }
}

export function createPool({ databaseUrl, databasePoolSize }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // Queries that are issued together on one client share a round trip and still run in order.
    pipeline: true,
    stream: () => new CoalescingSocket(),
    types: { getTypeParser: (oid, format) => TYPE_PARSERS[oid] ?? getTypeParser(oid, format) },
  });
  // Without listeners, a connection that the database closes would end the process.
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}
