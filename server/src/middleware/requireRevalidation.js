/** Without this header, a phone's HTTP cache may guess a lifetime and skip the ETag request. */
export function requireRevalidation(request, response, next) {
  if (request.method === 'GET') response.setHeader('Cache-Control', 'private, no-cache');
  next();
}
