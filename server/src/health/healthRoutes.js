import { Router } from 'express';

import { ApiError } from '../ApiError.js';

export function createHealthRouter({ pool }) {
  return Router().get('/health', async (request, response) => {
    await pool.query('SELECT 1').catch(() => {
      throw new ApiError(503, 'database_unavailable', 'The database does not answer');
    });
    response.json({ status: 'ok' });
  });
}
