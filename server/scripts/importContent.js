// Imports the seed questions with status "review". A reviewer's approval publishes them.
import { loadBank } from '../content/loadBank.js';
import { importBank } from '../src/content/importBank.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async ({ pool }) => {
  const { addedCount, retiredCount, restoredCount } = await importBank(
    pool,
    await loadBank(),
    'review',
  );
  console.log(
    `Added ${addedCount} questions for review, retired ${retiredCount} and restored ${restoredCount}.`,
  );
});
