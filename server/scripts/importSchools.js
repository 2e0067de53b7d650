import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { importSchools } from '../src/schools/importSchools.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

const USAGE = 'Usage: npm run import:schools -- <CSV file with the columns name and country>';

await runDatabaseCommand(async (context) => {
  if (process.argv.length !== 3) throw new Error(USAGE);
  // npm runs scripts in server/, and INIT_CWD is the directory where the operator typed the path.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', process.argv[2]);
  const { addedCount, rowCount } = await importSchools(context, await readFile(filePath));
  console.log(`Schools added: ${addedCount}. Already present: ${rowCount - addedCount}.`);
});
