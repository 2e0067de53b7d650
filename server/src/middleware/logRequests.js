/** Logs one line per request. Headers, query strings and bodies can hold secrets and are omitted. */
export function logRequests(logger) {
  return (request, response, next) => {
    const { method, path } = request;
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'Request finished');
    });
    next();
  };
}
