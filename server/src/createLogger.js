import pino from 'pino';

/** PostgreSQL errors quote row values in `detail` and `where`, so only these fields are logged. */
function serializeError({ name, message, code, constraint, stack }) {
  return { name, message, code, constraint, stack };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
