import { parseConfig, readEnvironment } from '../src/config.js';
import { createLogger } from '../src/createLogger.js';
import { openDatabase } from '../src/database/openDatabase.js';
import { runCommand } from '../src/runCommand.js';
import { systemClock } from '../src/time/systemClock.js';

/** Runs an operator's command with a context for the migrated database at DATABASE_URL. */
export function runDatabaseCommand(command) {
  return runCommand(async () => {
    const config = parseConfig(readEnvironment());
    const logger = createLogger('warn');
    const pool = await openDatabase(config, logger);
    await command({ config, logger, pool, clock: systemClock });
    await pool.end();
  });
}
