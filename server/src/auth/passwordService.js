import { hash, verify } from '@node-rs/argon2';

import { ApiError } from '../ApiError.js';
import { createRateLimiter } from '../createRateLimiter.js';
import { normalizeEmail } from '../normalizeText.js';
import { selectUserByEmail } from '../users/userQueries.js';

const PASSWORD_LIMIT_PER_EMAIL = { name: 'password', limit: 10, windowSeconds: 900 };

/** Uses the library's defaults: Argon2id with 19 MiB, 2 iterations and 1 lane. */
export function hashPassword(password) {
  return hash(password.normalize('NFKC'));
}

/** Without a stored hash it still hashes, so the response time does not reveal an account. */
export async function isPasswordCorrect(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

/** Returns a function that resolves to the user with these credentials, or throws a 401 or 429. */
export function createCredentialVerifier({ pool }) {
  const limiter = createRateLimiter(pool, PASSWORD_LIMIT_PER_EMAIL);

  return async function verifyCredentials(credentials) {
    const email = normalizeEmail(credentials.email);
    await limiter.consume(email);
    const user = await selectUserByEmail(pool, email);
    if (!(await isPasswordCorrect(user?.passwordHash, credentials.password))) {
      throw new ApiError(401, 'invalid_credentials', 'email or password is incorrect');
    }
    await limiter.reset(email);
    return user;
  };
}
