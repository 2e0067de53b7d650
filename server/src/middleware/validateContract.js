import { fileURLToPath } from 'node:url';

import OpenApiValidator from 'express-openapi-validator';

import { CONTRACT_FORMATS } from './contractFormats.js';

export const CONTRACT_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

/** An operation's `security` entry lists the roles that may call it. */
function checkRole({ user }, roles) {
  if (!user) throw { status: 401, message: 'The session token is invalid or has expired' };
  if (roles.includes(user.role)) return true;
  throw { status: 403, message: `Role ${user.role} is not one of: ${roles.join(', ')}` };
}

/** Checks each request's role, parameters and body against `openapi.yaml`. */
export function validateContract({ validatesResponses }) {
  return OpenApiValidator.middleware({
    apiSpec: CONTRACT_PATH,
    $refParser: { mode: 'dereference' },
    formats: CONTRACT_FORMATS,
    fileUploader: false,
    validateResponses: validatesResponses,
    validateSecurity: { handlers: { bearerAuth: checkRole } },
  });
}
