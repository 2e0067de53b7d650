import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';

import { createAssignmentRouter } from './assignments/assignmentRoutes.js';
import { createAttemptRouter } from './attempts/attemptRoutes.js';
import { createAuthRouter } from './auth/authRoutes.js';
import { createProviderRouter } from './auth/provider/providerRoutes.js';
import { createBackofficeRouter } from './backoffice/backofficeRoutes.js';
import { createClassRouter } from './classes/classRoutes.js';
import { createContentRouter } from './content/contentRoutes.js';
import { createHealthRouter } from './health/healthRoutes.js';
import { createLeaderboardRouter } from './leaderboards/leaderboardRoutes.js';
import { createInsightRouter } from './insights/insightRoutes.js';
import { authenticate } from './middleware/authenticate.js';
import { handleError } from './middleware/handleError.js';
import { logRequests } from './middleware/logRequests.js';
import { rejectUnstorableInput } from './middleware/rejectUnstorableInput.js';
import { requireRevalidation } from './middleware/requireRevalidation.js';
import { validateContract } from './middleware/validateContract.js';
import { createAssetRouter } from './pages/assetRoutes.js';
import { configureTemplates } from './pages/configureTemplates.js';
import { createPublicPageRouter } from './pages/publicPageRoutes.js';
import { createParentRouter } from './parents/parentRoutes.js';
import { createPlanRouter } from './plans/planRoutes.js';
import { createProgressRouter } from './progress/progressRoutes.js';
import { createReportRouter } from './reports/reportRoutes.js';
import { createSchoolRouter } from './schools/schoolRoutes.js';
import { createSubmissionRouter } from './submissions/submissionRoutes.js';
import { createUserRouter } from './users/userRoutes.js';

const MAX_BODY_SIZE = '256kb';
const MIN_COMPRESSED_SIZE = '8kb';

/** A request passes through each router in turn, so the busiest two come first. */
const ROUTER_FACTORIES = [
  createAttemptRouter,
  createProgressRouter,
  createAssignmentRouter,
  createAuthRouter,
  createClassRouter,
  createContentRouter,
  createHealthRouter,
  createLeaderboardRouter,
  createParentRouter,
  createPlanRouter,
  createInsightRouter,
  createProviderRouter,
  createReportRouter,
  createSchoolRouter,
  createSubmissionRouter,
  createUserRouter,
];

/**
 * Routers and services receive `context`, so each entry point decides what they depend on.
 * @typedef {object} Context
 * @property {ReturnType<import('./config.js').parseConfig>} config
 * @property {import('pg').Pool} pool
 * @property {{ getNow: () => Date }} clock
 * @property {import('pino').Logger} logger
 * @property {import('./plans/refusingReceiptVerifier.js').ReceiptVerifier} receiptVerifier
 * @property {import('./mail/createMailer.js').Mailer | null} mailer
 * @property {ReturnType<import('./auth/provider/createIdentityProvider.js').createIdentityProvider>} identityProvider
 */

/** @param {Context} context */
export function createApp(context, { validatesResponses = false } = {}) {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);

  app.use(logRequests(logger));
  app.use(helmet());
  app.use(cors({ origin: config.corsOrigins, exposedHeaders: ['ETag'], maxAge: 600 }));
  app.use(compression({ threshold: MIN_COMPRESSED_SIZE }));

  // HTML pages are outside the API's contract.
  configureTemplates(app);
  app.use('/assets', createAssetRouter());
  app.use('/backoffice', createBackofficeRouter(context));
  app.use(createPublicPageRouter(context));

  app.use(requireRevalidation);
  app.use(express.json({ limit: MAX_BODY_SIZE }));
  app.use(rejectUnstorableInput);
  app.use(authenticate(context));
  app.use(validateContract({ validatesResponses }));
  for (const createRouter of ROUTER_FACTORIES) app.use(createRouter(context));

  app.use(handleError(logger));
  return app;
}
