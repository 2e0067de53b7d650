import { createIdentityProvider } from './auth/provider/createIdentityProvider.js';
import { parseConfig, readEnvironment } from './config.js';
import { createLogger } from './createLogger.js';
import { openDatabase } from './database/openDatabase.js';
import { createMailer } from './mail/createMailer.js';
import { refusingReceiptVerifier } from './plans/refusingReceiptVerifier.js';
import { runCommand } from './runCommand.js';
import { startServer } from './startServer.js';
import { systemClock } from './time/systemClock.js';

await runCommand(async () => {
  const config = parseConfig(readEnvironment());
  const logger = createLogger(config.logLevel);
  const mailer = createMailer(config);
  const identityProvider = createIdentityProvider(config);
  const pool = await openDatabase(config, logger);
  await startServer({
    config,
    logger,
    pool,
    mailer,
    identityProvider,
    clock: systemClock,
    receiptVerifier: refusingReceiptVerifier,
  });
});
