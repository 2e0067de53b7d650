// Applies the pending migrations. The server and every other command do the same when they start.
import { queryRow } from '../src/database/query.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async ({ pool }) => {
  const { name } = await queryRow(pool, 'SELECT name FROM migrations ORDER BY id DESC LIMIT 1');
  console.log(`The database is up to date. Its latest migration is ${name}.`);
});
