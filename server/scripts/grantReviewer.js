import { parseArgs } from 'node:util';

import { setReviewerFlag } from '../src/backoffice/session/setReviewerFlag.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

const USAGE = "Usage: npm run grant:reviewer -- <teacher's e-mail address> [--revoke]";

await runDatabaseCommand(async (context) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { revoke: { type: 'boolean' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const [email] = positionals;
  await setReviewerFlag(context, email, !values.revoke);
  console.log(`${email} is ${values.revoke ? 'no longer' : 'now'} a reviewer.`);
});
