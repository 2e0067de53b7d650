// Usage: npm run grant:plan -- --until 2028-06-30 <e-mail address ...>
import { parseArgs } from 'node:util';

import { PAID_TIERS } from '@secantly/domain/rules/plans.js';

import { CONTRACT_FORMATS } from '../src/middleware/contractFormats.js';
import { normalizeEmail } from '../src/normalizeText.js';
import { grantPlan } from '../src/plans/planService.js';
import { selectUserByEmail } from '../src/users/userQueries.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async (context) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { until: { type: 'string', default: '' } },
  });
  const expiresAt = new Date(`${values.until}T23:59:59Z`);
  if (!CONTRACT_FORMATS.date(values.until) || expiresAt <= context.clock.getNow()) {
    throw new Error('--until must be a future date, written YYYY-MM-DD');
  }
  const emails = positionals
    .flatMap((text) => text.split(/[\s,;]+/))
    .filter(Boolean)
    .map(normalizeEmail);
  if (emails.length === 0) throw new Error('Give at least one e-mail address');

  const users = await Promise.all(emails.map((email) => selectUserByEmail(context.pool, email)));
  const unknownEmails = emails.filter((email, index) => !PAID_TIERS[users[index]?.role]);
  if (unknownEmails.length > 0) {
    throw new Error(`Nothing was granted. No student or teacher has: ${unknownEmails.join(', ')}`);
  }
  for (const { id } of users) {
    const { email, tier, tierExpiresAt } = await grantPlan(context, id, expiresAt);
    console.log(`${email}: ${tier} until ${tierExpiresAt}`);
  }
});
