import { createIdentityProvider } from '../src/auth/provider/createIdentityProvider.js';
import { parseConfig } from '../src/config.js';
import { createLogger } from '../src/createLogger.js';
import { openDatabase } from '../src/database/openDatabase.js';
import { createMailer } from '../src/mail/createMailer.js';
import { runCommand } from '../src/runCommand.js';
import { startServer } from '../src/startServer.js';
import { systemClock } from '../src/time/systemClock.js';
import { fakeReceiptVerifier } from './fakeReceiptVerifier.js';
import { createDatabaseIfMissing, readDevEnvironment } from './localDatabases.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from './seed/demoAccounts.js';
import { seedDemoData } from './seed/seedDemoData.js';
import { startDevSmtpServer } from './startDevSmtpServer.js';

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n${text}`);
}

await runCommand(async () => {
  const smtpServer = await startDevSmtpServer(printMail);
  // The browser preview is served from another port, so every origin is allowed.
  const config = {
    ...parseConfig({ LOG_LEVEL: 'warn', ...readDevEnvironment(), ...smtpServer.environment }),
    corsOrigins: '*',
  };
  const logger = createLogger(config.logLevel);
  const mailer = createMailer(config);
  const identityProvider = createIdentityProvider(config);
  await createDatabaseIfMissing(config.databaseUrl);
  const context = {
    config,
    logger,
    pool: await openDatabase(config, logger),
    clock: systemClock,
    receiptVerifier: fakeReceiptVerifier,
    mailer,
    identityProvider,
  };
  await seedDemoData(context);
  const server = await startServer(context);

  console.log(`API: http://localhost:${server.address().port}`);
  console.log(`Back office: http://localhost:${server.address().port}/backoffice`);
  console.log(`Test logins, with the password ${DEMO_PASSWORD}:`);
  for (const [name, { email }] of Object.entries(DEMO_LOGINS)) console.log(`  ${name}: ${email}`);
});
