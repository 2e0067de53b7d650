import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import Provider from 'oidc-provider';
import { allowInsecureRequests } from 'openid-client';

import {
  CALLBACK_PATH,
  createIdentityProvider,
} from '../../src/auth/provider/createIdentityProvider.js';
import { parseConfig } from '../../src/config.js';

const CLIENT = { client_id: 'secantly', client_secret: randomUUID() };
const ARTIFACT_NAMES = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];
const ARTIFACT_LIFETIME_SECONDS = 600;

function createProvider(issuer, redirectUri, getClaims) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new Provider(issuer, {
    clients: [
      { ...CLIENT, redirect_uris: [redirectUri], token_endpoint_auth_method: 'client_secret_post' },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['name', 'given_name'] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    findAccount: (context, accountId) => ({ accountId, claims: getClaims }),
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    ttl: Object.fromEntries(ARTIFACT_NAMES.map((name) => [name, ARTIFACT_LIFETIME_SECONDS])),
  });
}

/**
 * Runs oidc-provider on a free local port and makes it the identity provider of `server`. It shows
 * no pages: it signs in whoever the result's `claims` describe, and refuses while they are null.
 */
export async function startOidcProvider(server, environment) {
  const httpServer = createServer().listen(0, '127.0.0.1').unref();
  await once(httpServer, 'listening');
  const issuer = `http://127.0.0.1:${httpServer.address().port}`;
  const controls = { claims: null, stop: () => httpServer.close().closeAllConnections() };
  const provider = createProvider(issuer, `${server.url}${CALLBACK_PATH}`, () => controls.claims);

  async function createInteractionResult() {
    if (!controls.claims) return { error: 'access_denied' };
    const accountId = controls.claims.sub;
    const grant = new provider.Grant({ accountId, clientId: CLIENT.client_id });
    grant.addOIDCScope('openid email profile');
    return { login: { accountId }, consent: { grantId: await grant.save() } };
  }

  const handleRequest = provider.callback();
  httpServer.on('request', async (request, response) => {
    if (!request.url.startsWith('/interaction/')) return handleRequest(request, response);
    await provider.interactionFinished(request, response, await createInteractionResult());
  });

  const config = parseConfig({
    DATABASE_URL: server.context.config.databaseUrl,
    PUBLIC_URL: server.url,
    OIDC_ISSUER: issuer,
    OIDC_CLIENT_ID: CLIENT.client_id,
    OIDC_CLIENT_SECRET: CLIENT.client_secret,
    ...environment,
  });
  server.context.identityProvider = createIdentityProvider(config, {
    execute: [allowInsecureRequests],
  });
  return controls;
}
