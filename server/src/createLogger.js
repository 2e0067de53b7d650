import pino from 'pino';

/** PostgreSQL errors quote row values in `detail` and `where`, so only these fields are logged. */
function serializeError({ name, message, code, constraint, stack }) {
  return { name, message, code, constraint, stack };
}

/** Lines are buffered for up to a second, and flushed when the process exits. */
const createBufferedOutput = () =>
  pino.destination({ sync: false, minLength: 4096, periodicFlush: 1000 });

export function createLogger(level, destination = createBufferedOutput()) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
