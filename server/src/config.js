import dotenv from 'dotenv';
import { bool, cleanEnv, host, makeValidator, num, port, str, url } from 'envalid';

const list = makeValidator((text) => text.split(/[\s,]+/).filter(Boolean));

/** Returns the environment, with `server/.env` filling in what it leaves unset. */
export function readEnvironment() {
  dotenv.config({ path: new URL('../.env', import.meta.url), quiet: true });
  return process.env;
}

/** Validates the settings. On a missing or invalid one, prints its name and exits. */
export function parseConfig(environment) {
  const settings = cleanEnv(environment, {
    DATABASE_URL: url({ example: 'postgres://user:password@localhost:5432/secantly' }),
    DATABASE_POOL_SIZE: num({ default: 10 }),
    HOST: host({ default: undefined }),
    PORT: port({ default: 3000 }),
    LOG_LEVEL: str({ choices: ['silent', 'error', 'warn', 'info', 'debug'], default: 'info' }),
    TRUSTED_PROXY_COUNT: num({ default: 0 }),
    OPERATOR_NAME: str({ default: undefined }),
    CONTACT_EMAIL: str({ default: undefined }),
    CORS_ORIGINS: list({ default: [] }),
    SMTP_URL: url({ default: undefined, example: 'smtps://user:password@mail.example.org' }),
    SMTP_REQUIRE_TLS: bool({ default: true }),
    MAIL_FROM: str({ default: undefined, example: 'Secantly <no-reply@example.org>' }),
    PUBLIC_URL: url({ default: undefined, example: 'https://api.example.org' }),
    OIDC_ISSUER: url({ default: undefined, example: 'https://login.example.org' }),
    OIDC_CLIENT_ID: str({ default: undefined }),
    OIDC_CLIENT_SECRET: str({ default: undefined }),
    OIDC_NAME: str({ default: 'your school account' }),
    OIDC_APP_RETURN_URL: url({ default: 'secantly://provider-sign-in' }),
  });
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    operatorName: settings.OPERATOR_NAME,
    contactEmail: settings.CONTACT_EMAIL,
    corsOrigins: settings.CORS_ORIGINS,
    smtpUrl: settings.SMTP_URL,
    isSmtpTlsRequired: settings.SMTP_REQUIRE_TLS,
    mailFrom: settings.MAIL_FROM,
    publicUrl: settings.PUBLIC_URL,
    oidc: {
      issuer: settings.OIDC_ISSUER,
      clientId: settings.OIDC_CLIENT_ID,
      clientSecret: settings.OIDC_CLIENT_SECRET,
      name: settings.OIDC_NAME,
      appReturnUrl: settings.OIDC_APP_RETURN_URL,
    },
  };
}
