import * as openid from 'openid-client';

/** Shorter than the app's request timeout, so that the app can name the provider as the cause. */
const PROVIDER_TIMEOUT_SECONDS = 8;

export const CALLBACK_PATH = '/auth/provider/callback';

/**
 * Returns the OpenID Connect client, or null when OIDC_ISSUER is not set. Discovery waits for the
 * first sign-in, so the server starts while the provider is down.
 * @param {import('openid-client').DiscoveryRequestOptions} [discoveryOptions]
 */
export function createIdentityProvider({ oidc, publicUrl }, discoveryOptions) {
  if (!oidc.issuer) return null;
  if (!oidc.clientId || !publicUrl) {
    throw new Error('OIDC_CLIENT_ID and PUBLIC_URL are required when OIDC_ISSUER is set');
  }
  const redirectUri = `${publicUrl.replace(/\/$/, '')}${CALLBACK_PATH}`;
  let discoveredConfiguration;

  async function getConfiguration() {
    discoveredConfiguration ??= await openid.discovery(
      new URL(oidc.issuer),
      oidc.clientId,
      oidc.clientSecret,
      undefined,
      { timeout: PROVIDER_TIMEOUT_SECONDS, ...discoveryOptions },
    );
    return discoveredConfiguration;
  }

  return {
    name: oidc.name,
    appReturnUrl: oidc.appReturnUrl,

    /** Returns the provider's `authorizationUrl`, and the `checks` that `fetchClaims` needs. */
    async createAuthorizationRequest() {
      const checks = {
        state: openid.randomState(),
        nonce: openid.randomNonce(),
        codeVerifier: openid.randomPKCECodeVerifier(),
      };
      const url = openid.buildAuthorizationUrl(await getConfiguration(), {
        redirect_uri: redirectUri,
        scope: 'openid email profile',
        // On a shared device, the browser may still hold the previous user's provider session.
        prompt: 'login',
        state: checks.state,
        nonce: checks.nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(checks.codeVerifier),
        code_challenge_method: 'S256',
      });
      return { authorizationUrl: url.href, checks };
    },

    /** Exchanges the code in `callbackQuery`, and returns the user's validated claims. */
    async fetchClaims(callbackQuery, checks) {
      const configuration = await getConfiguration();
      const callbackUrl = new URL(`${redirectUri}?${new URLSearchParams(callbackQuery)}`);
      const tokens = await openid.authorizationCodeGrant(configuration, callbackUrl, {
        expectedState: checks.state,
        expectedNonce: checks.nonce,
        pkceCodeVerifier: checks.codeVerifier,
      });
      const claims = tokens.claims();
      if (claims.email) return claims;
      const userInfo = await openid.fetchUserInfo(configuration, tokens.access_token, claims.sub);
      return { ...claims, ...userInfo, iss: claims.iss };
    },
  };
}
