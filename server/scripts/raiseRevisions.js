// Run after restoring a backup, before the server starts.
import { raiseRevisions } from '../src/database/raiseRevisions.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async (context) => {
  await raiseRevisions(context);
  console.log('Raised every revision. Phones will accept the restored data.');
});
